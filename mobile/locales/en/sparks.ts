export const sparks = {};
