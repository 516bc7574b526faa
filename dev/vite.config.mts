import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** Libraries ship their own `.web.js` files. The app has none. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  // Two servers cannot share a cache, and the tests' server may run beside the preview.
  cacheDir: `../node_modules/.vite/${mode}`,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
}));
