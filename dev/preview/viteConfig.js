import {fileURLToPath} from 'node:url';
import {transformWithOxc} from 'vite';

const inProject = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

// Libraries' own web files come first. We have none of our own.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const alias = [{find: /^react-native$/, replacement: 'react-native-web'}];

/** React Native keeps JSX in .js files. */
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules|\.cache|^\0/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

const moduleTypes = {'.js': 'jsx', '.png': 'dataurl'};

export const viteConfig = mode => ({
  configFile: false,
  mode,
  logLevel: 'error',
  root: inProject('dev/preview'),
  cacheDir: inProject('node_modules/.vite'),
  plugins: [jsxInJs],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: {alias, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes,
      resolve: {extensions},
      shimMissingExports: true,
    },
  },
  build: {
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
});
