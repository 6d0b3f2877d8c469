export const AmendReportScreen = () => null;
