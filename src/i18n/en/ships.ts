export const ships = {};
