const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// Evaluates each module at first use, so that launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Reanimated is installed only as a peer of the router's drawer. Gesture Handler treats it as
// optional, and bundling it would add a sixth to the app.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /node_modules[\\/]react-native-reanimated[\\/]/,
];

module.exports = config;
