import { registerApp } from '@/services/native/registerApp';
import { createStoreBilling } from '@/services/native/storeBilling';

import deployment from './deployment.json';

const { apiUrl, siteUrl, supportEmail } = deployment;

registerApp({ config: { apiUrl, siteUrl, supportEmail }, billing: createStoreBilling() });
