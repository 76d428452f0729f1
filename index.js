import { registerApp } from '@/services/native/registerApp';
import { createStoreBilling } from '@/services/native/storeBilling';

import deployment from './deployment.json';

const { apiUrl, siteUrl } = deployment;

registerApp({ config: { apiUrl, siteUrl }, billing: createStoreBilling() });
