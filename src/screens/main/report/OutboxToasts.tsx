export const OutboxToasts = () => null;
