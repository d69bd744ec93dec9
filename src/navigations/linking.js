import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { addressOf, hasAddressBar, keepTrail, placeOf } from '../context/host/address.js';
import { PATHS } from './routes.js';

/** @type {import('@react-navigation/native').LinkingOptions<import('./routes.js').StackParams>} */
export const linking = {
  enabled: hasAddressBar,
  prefixes: [],
  config: PATHS,
  getPathFromState: (state, config) => addressOf(getPathFromState(state, config)),
  getStateFromPath(address, config) {
    const state = getStateFromPath(placeOf(address), config);
    // The library remembers the path that it was given, and would put that in the address bar.
    return (
      state &&
      JSON.parse(JSON.stringify(state, (key, value) => (key === 'path' ? undefined : value)))
    );
  },
};

/**
 * The tabs' params are an order that was carried out ("go to Home"), and a reload must not repeat it.
 * @param {import('@react-navigation/native').NavigationState | undefined} state
 */
export function keepScreens(state) {
  const routes = state?.routes.map((route) =>
    route.name === 'Tabs' ? { ...route, params: undefined } : route,
  );
  keepTrail(state && { ...state, routes });
}
