const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Babel inlines EXPO_PUBLIC_* values, but Metro's cache key omits them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

config.transformer.getTransformOptions = async (entryPoints, options, getDependencies) => {
  if (options.platform !== 'web' && !/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      `The ${options.platform} bundle needs EXPO_PUBLIC_API_URL, the backend's address, such as https://noonring.example.`,
    );
  }
  const { transform } = await getTransformOptions(entryPoints, options, getDependencies);
  // On the web each module is evaluated at its first use, so the first screen does not wait for the others.
  // Expo's tree shaking stays off: it restores eager evaluation for most screens.
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

module.exports = config;
