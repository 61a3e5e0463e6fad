export const planets = {};
