import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';

const EXTENSIONS = ['.web.js', '.web.jsx', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

// Of the libraries, only Gesture Handler calls Reanimated hooks, and so needs the worklets plugin.
const PRECOMPILED_PACKAGES = /node_modules\/(?!react-native-gesture-handler\/)/;

// Without this plugin the build succeeds, but the stimulus never moves.
const WORKLETS_PLUGIN = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

/**
 * The Vite options that run React Native code in a browser, shared by the site and the preview.
 *
 * @param {{ name: string, mode: string }} options `name` separates the dependency caches of concurrent servers.
 */
export function createSharedConfig({ name, mode }) {
  return {
    cacheDir: fileURLToPath(new URL(`node_modules/.vite/${name}`, import.meta.url)),
    plugins: [react({ exclude: PRECOMPILED_PACKAGES, babel: { plugins: [WORKLETS_PLUGIN] } })],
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
