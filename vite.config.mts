import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The same compiler as babel.config.js gives the phone bundles, on components and hooks. */
const reactCompiler = babel({
  include: /\/src\/(.*\.tsx|.*\/use\w+\.ts)$/,
  exclude: /\/node_modules\//,
  babelConfig: {
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['typescript', 'jsx'] },
    plugins: ['babel-plugin-react-compiler'],
  },
});

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [reactCompiler, react()],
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
