const { getDefaultConfig: getReactNativeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

const config = getExpoConfig(__dirname);

// React Native's options inline each require, so a module is evaluated on first use, not at launch.
config.transformer.getTransformOptions =
  getReactNativeConfig(__dirname).transformer.getTransformOptions;

module.exports = config;
