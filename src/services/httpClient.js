import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/services/apiError';

export function createHttpClient({ apiUrl }) {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
