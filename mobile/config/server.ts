import Constants from 'expo-constants';

interface ServerSettings {
  serverUrl?: string;
  serverPort?: string;
  pairingSecret?: string;
}

const {
  serverUrl,
  serverPort = '3000',
  pairingSecret,
}: ServerSettings = Constants.expoConfig?.extra ?? {};

/** In development the server runs on the machine that Metro does. */
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const SERVER_ORIGIN =
  serverUrl?.replace(/\/+$/, '') ||
  `http://${metroHost ?? '127.0.0.1'}:${serverPort}`;

/** What a server in local mode asks of callers on other machines. */
export const PAIRING_SECRET = pairingSecret;
