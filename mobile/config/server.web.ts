export const SERVER_ORIGIN = window.location.origin;
export const PAIRING_SECRET: string | undefined = undefined;
