export const WarningOverlay = () => null;
