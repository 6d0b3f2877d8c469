export const CheckMapScreen = () => null;
