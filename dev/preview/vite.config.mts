import { defineConfig } from 'vite';

// Libraries such as react-native-svg ship their own browser files; the app has none.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = { global: 'globalThis', __DEV__: 'true' };

export default defineConfig({
  root: import.meta.dirname,
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
  server: { host: '127.0.0.1' },
});
