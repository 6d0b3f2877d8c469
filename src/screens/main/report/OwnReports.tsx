export const OwnReports = () => null;
