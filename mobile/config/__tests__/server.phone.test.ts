function settingsFrom(expoConfig) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig }));
  return {
    ...jest.requireActual('../server'),
    ...jest.requireActual('../../services/server'),
  };
}

test('finds the server beside Metro, and sends its pairing secret', () => {
  const { serverUrl, serverHeaders } = settingsFrom({
    hostUri: '192.0.2.7:8081',
    extra: { serverPort: '4100', pairingSecret: 'a-secret' },
  });
  expect(serverUrl('/media/clip')).toBe('http://192.0.2.7:4100/media/clip');
  expect(serverHeaders()).toEqual({ 'x-pairing-secret': 'a-secret' });
});

test('a built app uses the address it was given', () => {
  const { serverUrl, serverHeaders } = settingsFrom({
    extra: { serverUrl: 'https://meet.example.com/' },
  });
  expect(serverUrl('/health')).toBe('https://meet.example.com/health');
  expect(serverHeaders()).toEqual({});
});
