import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const root = import.meta.dirname;
// The `.web` forms are for the libraries' own files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated's animations freeze silently. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root,
    cacheDir: resolve(root, '../../.cache/vite'),
    clearScreen: false,
    plugins: [worklets, react()],
    define,
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [worklets],
      },
    },
    build: {
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {
        moduleTypes,
        input: [resolve(root, 'index.html'), resolve(root, 'phone.html')],
      },
    },
  };
});
