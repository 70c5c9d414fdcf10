import basicSsl from '@vitejs/plugin-basic-ssl';
import { defineConfig } from 'vite';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "img-src 'self' data:",
  "connect-src 'self' ws:",
].join('; ');

// A headset offers WebXR and its camera only to a page that is served over HTTPS.
export default defineConfig({
  root: import.meta.dirname,
  appType: 'mpa',
  cacheDir: '../node_modules/.vite-viewer',
  plugins: [basicSsl({ name: 'Chiaro viewer' })],
  build: { outDir: '../dist/viewer', emptyOutDir: true, chunkSizeWarningLimit: 1000 },
  preview: {
    host: true,
    port: 8443,
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
  },
});
