module.exports = api => {
  const web = api.caller(caller => caller?.platform === 'web');
  // A browser has no UI thread to send worklets to, so it needs no copy of their source.
  const worklets = { omitNativeOnlyData: web, substituteWebPlatformChecks: web };
  return {
    presets: [['babel-preset-expo', { worklets: false }]],
    plugins: [['react-native-worklets/plugin', worklets]],
  };
};
