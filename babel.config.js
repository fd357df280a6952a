module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites react-native-paper imports to single modules, so that unused ones are not bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
