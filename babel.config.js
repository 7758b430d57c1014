module.exports = {
  presets: ['babel-preset-expo'],
  // The React Native CLI does not read the `@/` path from tsconfig.json.
  plugins: [['module-resolver', { alias: { '@': './src' }, cwd: __dirname }]],
};
