import type { ExpoConfig } from 'expo/config';

const { env } = process;

const APP_ID = env.APP_ID ?? 'com.example.livevideomeeting';
const BRAND = '#0B72B5';

const cameraPermission =
  'Your camera records your clips and shows you to the others in a live room.';
const microphonePermission =
  'Your microphone records the sound of your clips and lets you talk in a live room.';

/** Asked for by the project template or by a library, and never used. */
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Live Video Meeting',
  slug: 'live-video-meeting',
  version: '0.1.0',
  scheme: 'livevideomeeting',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // A call goes on with the screen off.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription:
        'This lets the app reach a Live Video Meeting server on your own network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // Unsent messages and the stored profile stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map(
      name => `android.permission.${name}`
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    [
      'expo-camera',
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission, microphonePermission },
    ],
    // The text is English, and Android would mirror it on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: BRAND,
        dark: { backgroundColor: '#15202B' },
      },
    ],
  ],
  extra: {
    serverUrl: env.SERVER_URL,
    // Set by `npm run phone` alone, so that no build carries a secret from the shell.
    serverPort: env.PHONE_SERVER_PORT,
    pairingSecret: env.PHONE_PAIRING_SECRET,
    bugsnag: { apiKey: env.BUGSNAG_API_KEY, endpoint: env.BUGSNAG_ENDPOINT },
  },
};

export default config;
