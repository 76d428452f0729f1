export const ROUTES = {
  WELCOME: 'Welcome',
  PAYWALL: 'Paywall',
  HOME: 'Home',
  IN_PERSON_SESSION: 'InPersonSession',
  ONLINE_SESSION: 'OnlineSession',
  PRESETS: 'Presets',
  PRESET_EDITOR: 'PresetEditor',
  SETTINGS: 'Settings',
  CLIENT: 'Client',
};

/** Whether the route is anywhere in the stack. A session stays open below the preset screens. */
export function hasRoute(navigationState, routeName) {
  return navigationState.routes.some((route) => route.name === routeName);
}
