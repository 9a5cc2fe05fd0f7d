import {defineConfig} from 'vite';

const API_URL = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  cacheDir: '../../build/vite/headset',
  server: {proxy: {'/headsets/': API_URL, '/headset-jobs/': API_URL}},
});
