const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told no version, Babel copies its newer helpers into every file.
  presets: [
    ['module:@react-native/babel-preset', { enableBabelRuntime: version }],
  ],
  // The worklets plugin has to stay last.
  plugins: ['react-native-worklets/plugin'],
};
