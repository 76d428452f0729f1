import { TurboModuleRegistry } from 'react-native';

import { registerApp } from '@/services/native/registerApp';

import { createFakeBilling } from './fakeBilling';

// `npm run dev` serves the API and the site on the host from which Metro served this bundle.
const { hostname } = new URL(TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL);

registerApp({
  config: { apiUrl: `http://${hostname}:8000`, siteUrl: `http://${hostname}:5174` },
  billing: createFakeBilling(),
});
