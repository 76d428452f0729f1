import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';

const EXTENSIONS = ['.web.js', '.web.jsx', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

/** Runs the worklets Babel plugin. Without it the build succeeds, but the stimulus never moves. */
function compileWorklets() {
  return {
    name: 'evenside:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        // Of the libraries, only Gesture Handler calls Reanimated hooks.
        id: { include: /\.jsx?$/, exclude: /node_modules\/(?!react-native-gesture-handler\/)/ },
        code: /reanimated|worklet/i,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          babelrc: false,
          configFile: false,
          filename,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          sourceMaps: true,
        });

        return { code, map };
      },
    },
  };
}

/**
 * The Vite options that run React Native code in a browser, shared by the site and the preview.
 *
 * @param {{ name: string, mode: string }} options `name` separates the dependency caches of concurrent servers.
 */
export function createSharedConfig({ name, mode }) {
  return {
    cacheDir: fileURLToPath(new URL(`node_modules/.vite/${name}`, import.meta.url)),
    plugins: [compileWorklets(), react()],
    define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: fileURLToPath(new URL('src', import.meta.url)) },
      ],
      extensions: EXTENSIONS,
    },
    // The development server pre-bundles libraries without the options above.
    optimizeDeps: {
      rolldownOptions: { moduleTypes: MODULE_TYPES, plugins: [compileWorklets()], resolve: { extensions: EXTENSIONS } },
    },
    build: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // React Native Elements declares no `sideEffects`, which would keep all of its components in the bundle.
        treeshake: { moduleSideEffects: [{ test: /@rneui/, sideEffects: false }] },
      },
    },
  };
}
