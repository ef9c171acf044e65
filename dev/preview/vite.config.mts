import { createHash } from 'node:crypto';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const WEB_EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js'];
const EXTENSIONS = [...WEB_EXTENSIONS, '.tsx', '.ts', '.mjs', '.js', '.json'];

// Servers that run at once differ in their arguments (--port) and must not share a cache.
const argumentsHash = createHash('sha1').update(process.argv.slice(2).join(' ')).digest('hex');

/** Records the closure of each worklet, as Metro does through babel.config.js. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'|"worklet"/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: `../../node_modules/.cache/vite/${argumentsHash.slice(0, 8)}`,
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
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
      // Gesture Handler identifies components by their function names.
      rolldownOptions: { output: { keepNames: true } },
      chunkSizeWarningLimit: Infinity,
    },
  };
});
