import { join } from 'node:path';
import { defineConfig } from 'vite';
import { iconPaths } from './build/icon-paths.mjs';
import { offline } from './build/offline.mjs';
import { worklets } from './build/worklets.mjs';

const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  plugins: [iconPaths(join(import.meta.dirname, 'src')), worklets(), offline()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions, '.json'],
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      // React Native libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      onLog(level, log, report) {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') report(level, log);
      },
    },
  },
});
