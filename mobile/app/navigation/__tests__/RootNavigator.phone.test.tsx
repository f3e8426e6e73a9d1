import { getStateFromPath } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { aMe, settle, startApp } from '../../../testing';
import { linking } from '../linking';
import { navigationRef } from '../navigationRef';
import { RootNavigator } from '../RootNavigator';

jest.mock('expo-video', () => ({}));

async function open(url, me) {
  Linking.getInitialURL.mockResolvedValue(url);
  const { store } = await startApp({ me });
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <RootNavigator />
      </Provider>
    </GestureHandlerRootView>
  );
  await settle();
  return navigationRef.getRootState().routes.map(route => route.name);
}

test.each([
  ['Welcome', null],
  ['ProfileSetup', aMe({ displayName: '' })],
  ['Suspended', aMe({ status: 'suspended' })],
])('a deep link does not get past %s', async (route, me) => {
  expect(await open('livevideomeeting://sparks', me)).toEqual([route]);
});

test('a deep link opens over the Lounge, and the recorder asks for the terms first', async () => {
  const me = aMe({ termsAccepted: false });
  expect(await open('livevideomeeting://record', me)).toEqual([
    'Lounge',
    'Recorder',
  ]);
  expect(screen.getByRole('button', { name: 'I agree' })).toBeTruthy();
});

test('a link into a room never counts as a tap on the camera', () => {
  const { routes } = getStateFromPath('rooms/r?live=true', linking.config);
  expect(routes.at(-1).params).toEqual({ roomId: 'r', live: false });
});
