import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';

import { createSharedConfig } from '../../vite.shared.mjs';

const { API_URL = 'http://127.0.0.1:8000', PREVIEW_PORT = '5173', SITE_URL = 'http://127.0.0.1:5174' } = process.env;

export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig({ name: `preview-${PREVIEW_PORT}`, mode }), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    resolve: {
      alias: [{ find: /^react-native$/, replacement: fileURLToPath(new URL('reactNativeWeb.js', import.meta.url)) }],
    },
    define: {
      'import.meta.env.API_URL': JSON.stringify(API_URL),
      'import.meta.env.SITE_URL': JSON.stringify(SITE_URL),
    },
    server: { host: '127.0.0.1', port: Number(PREVIEW_PORT), strictPort: true },
  }),
);
