const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

// Only the phones' keyboard handling needs Reanimated. Gesture Handler takes it if it can be found,
// which would make it a large part of the browser's first load.
config.resolver.resolveRequest = (context, name, platform) => {
  const leftOut = platform === 'web' && /^react-native-(reanimated|worklets)$/.test(name);
  return context.resolveRequest(context, leftOut ? `${name}-is-not-for-the-web` : name, platform);
};

module.exports = config;
