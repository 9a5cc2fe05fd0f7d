import {defineConfig} from 'vite';

export default defineConfig({
  base: '/headset/',
  build: {
    // three.js is one large module, and the page needs all of it.
    chunkSizeWarningLimit: 1200,
    // `compress` moves a function into its only caller, which then allocates a closure per call.
    rolldownOptions: {output: {minify: {compress: false}}},
  },
});
