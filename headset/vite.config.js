import {defineConfig} from 'vite';

export default defineConfig({
  base: '/headset/',
  // three.js is one large module, and the page needs all of it.
  build: {chunkSizeWarningLimit: 1200},
});
