import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createTcpRelayPlugin } from './dev/pairing/tcpRelayPlugin.mts';

// `.web.*` comes first so that libraries resolve to their own web builds.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;
const pages = ['index.html', 'viewer/index.html'];

export default defineConfig(({ mode }) => ({
  appType: 'mpa',
  plugins: [react(), createTcpRelayPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { entries: pages, rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: '127.0.0.1', watch: { ignored: ['**/android/**', '**/ios/**'] } },
  build: {
    outDir: 'dist/browser',
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { input: pages, moduleTypes },
  },
}));
