export const character = {};
