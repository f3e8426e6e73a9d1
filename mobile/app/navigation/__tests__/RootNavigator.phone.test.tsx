import { getStateFromPath } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { aMe, settle, someLimits, startApp } from '../../../testing';
import { linking } from '../linking';
import { navigationRef } from '../navigationRef';
import { RootNavigator } from '../RootNavigator';

jest.mock('expo-video', () => ({}));

const stack = () => navigationRef.getRootState().routes.map(r => r.name);

async function open(url, me, routes = {}) {
  Linking.getInitialURL.mockResolvedValue(url);
  const { store } = await startApp({ me, routes });
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <RootNavigator />
      </Provider>
    </GestureHandlerRootView>
  );
  await settle();
  return stack();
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

test('a share link that reaches the open app goes back to its one Lounge', async () => {
  const fetched = jest.fn(() => ({ moments: [], limits: someLimits() }));
  await open('livevideomeeting://plus', aMe(), { 'GET /v1/lounge': fetched });
  const [, follow] = Linking.addEventListener.mock.calls.at(-1);
  act(() => follow({ url: 'livevideomeeting://?share=friend' }));
  await settle();
  expect(stack()).toEqual(['Lounge']);
  expect(fetched.mock.calls.map(([call]) => call.query.share)).toContain(
    'friend'
  );
});

test('the back button closes a screen, and leaves the app from the Lounge', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open('livevideomeeting://plus', aMe());
  const handled = [];
  const goBack = () =>
    handled.push(listen.mock.calls.some(([, handler]) => handler()));
  await act(async () => goBack());
  expect(stack()).toEqual(['Lounge']);
  await act(async () => goBack());
  expect(handled).toEqual([true, false]);
});

test('a link into a room never counts as a tap on the camera', () => {
  const { routes } = getStateFromPath('rooms/r?live=true', linking.config);
  expect(routes.at(-1).params).toEqual({ roomId: 'r', live: false });
});
