import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// The service worker keeps the built files and nothing else, so no reply of the API is ever stored by it.
const offlineShell = VitePWA({
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,ttf,png,svg}'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallbackAllowlist: [/^\/app\//],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
  },
  manifest: {
    name: 'SIMS',
    short_name: 'SIMS',
    description: 'Security incident management',
    theme_color: '#0d5b54',
    background_color: '#0d5b54',
    icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
  },
});

export default defineConfig({
  base: '/app/',
  plugins: [offlineShell],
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
