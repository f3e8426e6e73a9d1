import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { settle, startApp } from '../../testing';

jest.mock('expo-video', () => ({}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

test('a first start goes from the splash to Welcome, which makes room for the keyboard', async () => {
  await startApp({ me: null });
  // It starts itself when it is loaded, so the server's stand-in comes first.
  const { App } = jest.requireActual('../App');
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await settle();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();

  const [frame] = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findAllByType('View');
  const layout = { x: 0, y: 50, width: 390, height: 750 };
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout } });
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 500 } })
  );
  expect(frame).toHaveStyle({ paddingBottom: 300 });
});
