export const industry = {};
