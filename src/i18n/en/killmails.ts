export const killmails = {};
