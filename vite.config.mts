import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  // The content loader defers its JSON with require(), which only the bundled server supports.
  experimental: { bundledDev: true },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
