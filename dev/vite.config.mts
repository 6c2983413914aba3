import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const API_PORT = Number(process.env.PORT ?? 8000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? API_PORT + 1);

// Libraries ship their browser renderers as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some libraries ship JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Compiles the app's animation callbacks, as babel.config.js does for the phone. */
const compileWorklets = (): Plugin => ({
  name: 'compile-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
        retainLines: true,
      });
      return { code: result?.code ?? code, map: null };
    },
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  clearScreen: false,
  plugins: [compileWorklets(), react()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'import.meta.env.API_URL': JSON.stringify(`http://localhost:${API_PORT}`),
  },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../node_modules/.cache/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: { port: PREVIEW_PORT, strictPort: true },
  preview: { port: PREVIEW_PORT, strictPort: true },
}));
