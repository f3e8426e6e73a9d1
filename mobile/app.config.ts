import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Live Video Meeting',
  slug: 'live-video-meeting',
  version: '0.1.0',
  scheme: 'livevideomeeting',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: {
    serverUrl: process.env.SERVER_URL,
    pairingSecret: process.env.PAIRING_SECRET,
    bugsnag: {
      apiKey: process.env.BUGSNAG_API_KEY,
      endpoint: process.env.BUGSNAG_ENDPOINT,
    },
  },
};

export default config;
