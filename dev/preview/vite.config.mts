import { createHash } from 'node:crypto';
import { defineConfig } from 'vite';

const WEB_EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js'];
const EXTENSIONS = [...WEB_EXTENSIONS, '.tsx', '.ts', '.mjs', '.js', '.json'];

// Servers that run at once differ in their arguments (--port) and must not share a cache.
const argumentsHash = createHash('sha1').update(process.argv.slice(2).join(' ')).digest('hex');

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: `../../node_modules/.cache/vite/${argumentsHash.slice(0, 8)}`,
    clearScreen: false,
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      // Each icon is one ES module. Pre-bundling a newly imported one would reload the page.
      exclude: ['lucide-react-native'],
      include: ['react', 'react/jsx-dev-runtime', 'react-native-svg'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    server: { port: 5173, strictPort: true },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
