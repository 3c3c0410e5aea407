import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';

const previewDirectory = resolve(import.meta.dirname, 'dev/preview');
const pages = readdirSync(previewDirectory)
  .filter((name) => name.endsWith('.html'))
  .map((name) => resolve(previewDirectory, name));

// Libraries ship their browser implementations as .web.* files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: previewDirectory,
  cacheDir: resolve(import.meta.dirname, '.dev/vite'),
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: resolve(import.meta.dirname, '.dev/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: pages,
      moduleTypes,
      // React Native libraries carry 'use client' directives that mean nothing here.
      checks: { moduleLevelDirective: false },
    },
  },
}));
