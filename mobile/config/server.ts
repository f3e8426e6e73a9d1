import Constants from 'expo-constants';

interface ServerSettings {
  serverUrl?: string;
  pairingSecret?: string;
}

const settings: ServerSettings = Constants.expoConfig?.extra ?? {};

export const SERVER_ORIGIN = (
  settings.serverUrl ?? 'http://127.0.0.1:3000'
).replace(/\/+$/, '');

/** What a server in local mode asks of callers on other machines. */
export const PAIRING_SECRET = settings.pairingSecret;
