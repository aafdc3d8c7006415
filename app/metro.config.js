const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const subsetIcons = require('../scripts/subsetIcons');

module.exports = (async () => {
  const config = getDefaultConfig(__dirname);
  if (process.env.NODE_ENV !== 'production') return config;

  // The whole icon font would be a third of what a browser fetches before Home is drawn.
  const icons = await subsetIcons();
  config.resolver.resolveRequest = (context, name, platform) => {
    const whole = platform === 'web' && /\/MaterialIcons\.(ttf|json)$/.test(name);
    return context.resolveRequest(context, whole ? path.join(icons, path.basename(name)) : name, platform);
  };
  return config;
})();
