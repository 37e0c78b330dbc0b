import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');
const { API_PORT = 8000, PREVIEW_PORT = 5173 } = process.env;

// The web variants are those of the libraries. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const WORKLET_PACKAGES = /react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet/;

/** Compiles JSX in .js files, as Metro does. Only files that can hold worklets need Babel. */
function compileReactNative() {
  return {
    name: 'compile-react-native',
    enforce: 'pre',
    transform: {
      filter: { id: /\.js$/ },
      async handler(source, path) {
        const isLibrary = path.includes('/node_modules/');
        if (!WORKLET_PACKAGES.test(isLibrary ? path : source)) {
          return isLibrary ? null : transformWithOxc(source, path, { lang: 'jsx' });
        }
        const { code, map } = await transformAsync(source, {
          filename: path,
          configFile: false,
          sourceMaps: !isLibrary,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            'react-native-worklets/plugin',
          ],
        });
        return { code, map };
      },
    },
  };
}

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${API_PORT}`,
      changeOrigin: true,
      rewrite: path => path.slice('/api'.length),
      ws: true,
    },
  },
};

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [compileReactNative()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      plugins: [compileReactNative()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: {
    ...serverOptions,
    fs: { allow: [PROJECT_DIRECTORY] },
    warmup: { clientFiles: ['./main.js'] },
  },

  // The browser tests run on a build, which loads faster than hundreds of modules.
  build: {
    outDir: resolve(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  preview: serverOptions,
}));
