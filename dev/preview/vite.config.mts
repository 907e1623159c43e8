import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries keep their browser code in .web.js files; the others may hold Flow.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this step animations and gestures silently do nothing. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(source, filename) {
      const { transformAsync } = await import('@babel/core');
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('x')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
});

export default defineConfig(() => ({
  root: import.meta.dirname,
  appType: 'mpa' as const,
  logLevel: 'warn' as const,
  clearScreen: false,
  plugins: [worklets(), react()],
  define: {
    global: 'globalThis',
    __DEV__: process.env.NODE_ENV !== 'production',
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      // CanvasKit asks for these only when it runs under Node.
      external: ['fs', 'path'],
      // As on a phone, the screens are one file, and each runs when it is first opened.
      output: {
        strictExecutionOrder: true,
        codeSplitting: { groups: [{ name: 'screens', test: /src.screens/ }] },
      },
      checks: { pluginTimings: false },
      input: ['index.html', 'app.html'].map(
        page => `${import.meta.dirname}/${page}`,
      ),
    },
  },
}));
