const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default rem of 14 would make everything smaller than in the browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
