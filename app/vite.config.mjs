import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/app/',
  define: { global: 'globalThis', __DEV__: 'false', 'process.env': '{}' },
  resolve: {
    alias: { 'react-native': 'react-native-web', '#rules': fileURLToPath(new URL('../rules', import.meta.url)) },
    extensions: ['.web.js', '.web.tsx', '.web.ts', '.js', '.mjs', '.tsx', '.ts', '.json'],
  },
  build: {
    chunkSizeWarningLimit: 4000,
    // React Native code, ours and some libraries', keeps JSX in .js files.
    rolldownOptions: { checks: { moduleLevelDirective: false }, moduleTypes: { '.js': 'jsx' }, transform: { jsx: { runtime: 'automatic' } } },
  },
});
