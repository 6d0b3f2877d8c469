export const SuggestionScreen = () => null;
