module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: ['CATALOG_URL'] }],
    // zod ships `export * as namespace`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
