import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { Toaster } from '../app/components/Toaster';
import { navigationRef } from '../app/navigation/navigationRef';
import { settle, startApp } from './startApp';

const Stack = createNativeStackNavigator();
const Nothing = () => null;

/**
 * Renders one screen, above a route called `Below`, in the app that `startApp` makes.
 * `navigated` collects its moves to other routes.
 */
export async function renderScreen(
  Screen,
  { name = 'Screen', params, ...options }: any = {}
) {
  const app = await startApp(options);
  const navigated: { type: string; name?: string; params?: any }[] = [];
  render(
    <GestureHandlerRootView>
      <Provider store={app.store}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Below' }, { name, params }] }}
          onUnhandledAction={({ type, payload }) =>
            navigated.push({ type, ...payload })
          }
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name='Below' component={Nothing} />
            <Stack.Screen name={name} component={Screen} />
            <Stack.Screen name='Above' component={Nothing} />
          </Stack.Navigator>
        </NavigationContainer>
        <Toaster />
      </Provider>
    </GestureHandlerRootView>
  );
  await settle();
  return { ...app, navigated, navigation: navigationRef };
}
