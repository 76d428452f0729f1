import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';

import deployment from '../deployment.json' with { type: 'json' };
import { emitAssociationFiles } from '../scripts/native/associationFiles.mjs';
import { createSharedConfig } from '../vite.shared.mjs';

const { API_URL = deployment.apiUrl, SITE_URL = deployment.siteUrl } = process.env;

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// Join is built on its own. The free tool's slider is CommonJS and prevents tree-shaking of react-native-web,
// which would add 40 KB to a chunk that both pages share.
const BUILD_ENVIRONMENTS = {
  client: { build: { emptyOutDir: true } },
  join: { consumer: 'client', build: { emptyOutDir: false, rolldownOptions: { input: resolvePath('join.html') } } },
};

/** Vite plugin that makes the browser refuse every origin but the site's and the API's. */
function injectContentSecurityPolicy() {
  const apiOrigin = new URL(API_URL).origin;
  const directives = [
    "default-src 'self'",
    "base-uri 'none'",
    'img-src data:',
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

export default defineConfig(({ command, mode }) =>
  mergeConfig(createSharedConfig({ name: 'site', mode }), {
    root: resolvePath('.'),
    plugins: [emitAssociationFiles(), injectContentSecurityPolicy()],
    define: {
      'import.meta.env.SITE_CONFIG': { apiUrl: API_URL, siteUrl: SITE_URL },
    },
    build: {
      outDir: '../dist/site',
      // In uncompressed kB. e2e/site.spec.js checks the compressed size of Join.
      chunkSizeWarningLimit: 700,
      // React Native Elements requires the icon font in code that is tree-shaken, which would still emit the font.
      rolldownOptions: { external: (id, importer) => id.includes('vector-icons') && importer.includes('@rneui') },
    },
    ...(command === 'build' && { builder: {}, environments: BUILD_ENVIRONMENTS }),
  }),
);
