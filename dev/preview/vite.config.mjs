import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const API_URL = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8000';
// The .web.js extension selects the libraries' own browser implementations.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
// Without jsnext:main, moment and its locales resolve to the same copy.
const MAIN_FIELDS = ['browser', 'module', 'main'];

const babelPlugin = {
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules|\0/}},
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          'react-native-worklets/plugin',
        ],
      });
      return {code, map};
    },
  },
};

export default defineConfig(({mode}) => ({
  plugins: [babelPlugin],
  cacheDir: '../../build/vite/preview',
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
    mainFields: MAIN_FIELDS,
  },
  optimizeDeps: {
    // Babel adds this import after Vite's scan, which would cause a reload.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
  // The proxy keeps the preview on one origin, so the server needs no CORS.
  server: {
    proxy: {
      '/headset/': API_URL,
      '/api/': {
        target: API_URL,
        ws: true,
        rewrite: path => path.replace('/api', ''),
      },
    },
  },
}));
