/** Raising this asks every member to accept the terms before their next upload. */
export const TERMS_VERSION = 1;
