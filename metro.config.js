const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The CommonJS build of the resolvers, which Metro prefers, would bundle react-hook-form twice.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName.startsWith('@hookform/resolvers/')
      ? { ...context, mainFields: ['module'] }
      : context,
    moduleName,
    platform,
  );

// Babel's import transform, React Native's default, assigns exports. Expo's defines a getter for
// each one, which enlarges the bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
