// Babel for Metro and Jest.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // FormatJS needs the first and zod the second; the worklets plugin must come last.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
