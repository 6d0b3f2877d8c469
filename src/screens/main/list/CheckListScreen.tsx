export const CheckListScreen = () => null;
