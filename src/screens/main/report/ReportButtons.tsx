export const ReportButtons = () => null;
