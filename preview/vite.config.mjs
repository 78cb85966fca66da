import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import { defineConfig, normalizePath } from 'vite';

const root = normalizePath(fileURLToPath(new URL('..', import.meta.url)));
const extensions = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];

// These publish raw JSX or worklets that still need their Babel plugin.
const UNBUILT_PACKAGES =
  /node_modules\/(react-native-(flash-message|animatable|reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

const isOwn = (file) =>
  ['src/', 'preview/'].some((folder) => file.startsWith(root + folder));

const reactNativeSyntax = () => ({
  name: 'react-native-syntax',
  enforce: 'pre',
  transform(code, id) {
    const filename = normalizePath(id.split('?')[0]);
    if (!filename.endsWith('.js')) return null;
    if (!isOwn(filename) && !UNBUILT_PACKAGES.test(filename)) return null;
    return babel
      .transformAsync(code, {
        filename,
        cwd: root,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      })
      .then((result) => ({ code: result.code, map: result.map }));
  },
});

export default defineConfig(({ mode }) => ({
  root: `${root}preview`,
  base: './',
  plugins: [reactNativeSyntax()],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [reactNativeSyntax()],
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: `${root}dist`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      checks: { pluginTimings: false },
      onLog: (level, log, report) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
    },
  },
}));
