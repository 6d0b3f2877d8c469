export const DriveScreen = () => null;
