export const ReportCheckScreen = () => null;
