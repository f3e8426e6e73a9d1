export const lounge = {};
