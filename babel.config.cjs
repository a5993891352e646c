/** Paper asks for the native animation driver everywhere. A browser has none, and warns about it. */
const withoutNativeDriver = () => ({
  visitor: {
    ObjectProperty({ node }) {
      if (node.key.name === 'useNativeDriver' && node.value.value === true) node.value.value = false;
    },
  },
});

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [
    // Leaves the Paper components that we never use out of the bundle.
    api.env('production') && 'react-native-paper/babel',
    api.caller((caller) => caller?.platform === 'web') && withoutNativeDriver,
  ].filter(Boolean),
});
