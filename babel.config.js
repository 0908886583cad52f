module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    // htmlparser2 uses `export * as`, which the React Native preset cannot transform.
    {
      test: fileName => /htmlparser2/.test(fileName),
      plugins: ['@babel/plugin-transform-export-namespace-from'],
    },
  ],
};
