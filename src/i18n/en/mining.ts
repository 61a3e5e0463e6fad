export const mining = {};
