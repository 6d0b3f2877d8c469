export const suggestion = {};
