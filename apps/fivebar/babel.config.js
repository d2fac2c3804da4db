module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro does not tree-shake. This plugin rewrites Paper imports to the modules in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
