import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const root = path.join(import.meta.dirname, 'dev', 'preview');

// Libraries select their browser implementation by a `.web` file. The app's own source has none.
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js', '.json'];
const extensions = [...SOURCE_EXTENSIONS.map(suffix => `.web${suffix}`), ...SOURCE_EXTENSIONS];

// React Native libraries expect these globals, and some publish JSX in `.js` files.
const define = { global: 'globalThis', __DEV__: 'true' };
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root,
  plugins: [react()],
  define,
  clearScreen: false,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions, tsconfigPaths: true },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, transform: { define }, moduleTypes },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
      moduleTypes,
    },
  },
});
