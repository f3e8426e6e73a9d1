// A browser has no UI thread to send worklets to, so it needs no copy of their source.
const WEB = {
  presets: [['babel-preset-expo', { reanimated: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};

module.exports = api =>
  api.caller(caller => caller?.platform === 'web')
    ? WEB
    : { presets: ['babel-preset-expo'] };
