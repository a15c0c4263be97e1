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

module.exports = config;
