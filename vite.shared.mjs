import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';

const EXTENSIONS = ['.web.js', '.web.jsx', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

// Reanimated and Gesture Handler publish worklets that still need the Babel plugin.
const PRECOMPILED_PACKAGES = /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/;

/**
 * The Vite options that run React Native code in a browser, shared by the site and the preview.
 *
 * @param {{ name: string, mode: string }} options `name` separates the dependency caches of concurrent servers.
 */
export function createSharedConfig({ name, mode }) {
  return {
    cacheDir: fileURLToPath(new URL(`node_modules/.vite/${name}`, import.meta.url)),
    // Without the worklets plugin the build succeeds, but the stimulus never moves.
    plugins: [react({ exclude: PRECOMPILED_PACKAGES, babel: { plugins: ['react-native-worklets/plugin'] } })],
    define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: fileURLToPath(new URL('src', import.meta.url)) },
      ],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } } },
    build: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // React Native Elements declares no `sideEffects`, which would keep all of its components in the bundle.
        treeshake: { moduleSideEffects: [{ test: /@rneui/, sideEffects: false }] },
      },
    },
  };
}
