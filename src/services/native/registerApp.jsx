import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeAdapters } from '@/services/native/createNativeAdapters';

import app from '../../../app.json';

/** Registers the root component that the iOS and Android projects start. */
export function registerApp({ config, billing }) {
  const adapters = createNativeAdapters({ config, billing });
  const Root = () => <App adapters={adapters} />;

  AppRegistry.registerComponent(app.name, () => Root);
}
