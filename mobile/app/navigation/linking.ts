import {
  CommonActions,
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { SERVER_ORIGIN } from '../../config/server';
import { ROUTE_NAMES, SCREENS } from './screens';
import type { RootParams } from './types';

const links = Object.fromEntries(
  ROUTE_NAMES.flatMap(name => {
    const { link } = SCREENS[name];
    return link === undefined ? [] : [[name, link]];
  })
);

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['livevideomeeting://', SERVER_ORIGIN],
  config: { initialRouteName: 'Lounge', screens: links },
  // A link goes back to a screen that is open, or a share link would stack a second Lounge.
  getActionFromState({ routes }) {
    const route = routes.at(-1);
    return (
      route && CommonActions.navigate(route.name, route.params, { pop: true })
    );
  },
  // A screen with no address shows that of the screen below, and keeps its params out of the URL.
  getPathFromState(state, config) {
    const route = state.routes.filter(({ name }) => name in links).at(-1);
    return route
      ? getPathFromState(
          { routes: [{ name: route.name, params: route.params }] },
          config
        )
      : '/';
  },
};
