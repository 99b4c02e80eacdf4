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

// Metro resolves a re-export as a `require`, which bundles these twice: as ESM and as CommonJS.
const DUAL_FORMAT_PACKAGES = ['@reduxjs/toolkit', 'immer'];
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || DUAL_FORMAT_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
