// The Expo CLI detects Hermes and reads the `@/` path from tsconfig.json. The React Native CLI,
// which bundles for the phone, does neither.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
  plugins: [['module-resolver', { alias: { '@': './src' }, cwd: __dirname }]],
};
