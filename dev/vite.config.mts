import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const root = import.meta.dirname;
const sourceDirectory = resolve(root, '../src');
const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiAddress = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';

// These select the browser builds of libraries. The app itself has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const proxy = {
  '/api': {
    target: `http://${apiAddress}`,
    ws: true,
    rewrite: (path: string) => path.slice('/api'.length),
  },
};

function createWorkletsPlugin(): Plugin {
  return {
    name: 'react-native-worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (!filename.startsWith(sourceDirectory) || !source.includes('react-native-reanimated')) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root,
  cacheDir: resolve(root, '../build/vite-cache'),
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  server: { port, strictPort: true, proxy },
  preview: { port, strictPort: true, proxy },
  build: {
    outDir: resolve(root, '../build/preview'),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolve(root, 'index.html'), resolve(root, 'phone.html')],
      moduleTypes: { '.js': 'jsx' },
    },
  },
}));
