export const CheckDetailScreen = () => null;
