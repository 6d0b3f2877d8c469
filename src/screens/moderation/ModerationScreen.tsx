export const ModerationScreen = () => null;
