import { defineConfig } from 'vite';

// The `.web.*` extensions select the browser files that the UI libraries ship. The app has none.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { port: 5173, strictPort: true },
  build: { chunkSizeWarningLimit: 5000, reportCompressedSize: false },
  clearScreen: false,
}));
