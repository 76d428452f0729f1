import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';

import deployment from '../deployment.json' with { type: 'json' };
import { emitAssociationFiles } from '../scripts/native/associationFiles.mjs';
import { createSharedConfig } from '../vite.shared.mjs';

const { API_URL = deployment.apiUrl, SITE_URL = deployment.siteUrl } = process.env;

/** Vite plugin that makes the browser refuse every origin but the site's and the API's. */
function injectContentSecurityPolicy() {
  const apiOrigin = new URL(API_URL).origin;
  const directives = [
    "default-src 'self'",
    "base-uri 'none'",
    `connect-src 'self' ${apiOrigin} ${apiOrigin.replace(/^http/, 'ws')}`,
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
  ];

  return {
    name: 'evenside:content-security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: directives.join('; ') } },
    ],
  };
}

export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig({ name: 'site', mode }), {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [emitAssociationFiles(), injectContentSecurityPolicy()],
    define: {
      'import.meta.env.SITE_CONFIG': { apiUrl: API_URL, siteUrl: SITE_URL, supportEmail: deployment.supportEmail },
    },
    build: {
      outDir: '../dist/site',
      emptyOutDir: true,
      // React Native Elements declares no `sideEffects`, so its unused components would all be bundled.
      rolldownOptions: { treeshake: { moduleSideEffects: [{ test: /@rneui/, sideEffects: false }] } },
    },
  }),
);
