import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { socketIoTransport } from '../services/socket/socketIoTransport';
import { start } from '../services/start';
import { createAppStore } from '../store';
import { Column } from './components/Column';
import { Toaster } from './components/Toaster';
import { CrashBoundary } from './mounts/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

const store = createAppStore();
const starting = start(store, socketIoTransport);

export function App(): ReactElement {
  const [started, setStarted] = useState(false);
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...FontAwesome.font,
  });
  const ready = started && (fontsLoaded || fontError !== null);

  useEffect(() => void starting.then(() => setStarted(true)), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <Column>
            <CrashBoundary>
              {ready && <RootNavigator />}
              <Toaster />
            </CrashBoundary>
          </Column>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
