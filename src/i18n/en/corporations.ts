export const corporations = {};
