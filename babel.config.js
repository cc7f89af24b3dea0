module.exports = api => ({
  presets: ['module:@react-native/babel-preset', ...(api.env('test') ? [] : ['nativewind/babel'])],
  plugins: [
    // With the English stripped, a message that is not in the catalogue would show as its hash.
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }],
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
});
