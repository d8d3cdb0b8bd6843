const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** A browser defaults to the server that served the page. A phone has no such default. */
function assertApiUrlIsSet(platform) {
  if (platform === 'web' || /^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's URL, such as https://cards.example.com, to build for ${platform}`,
  );
}

function serializePublicEnvironment() {
  return Object.entries(process.env)
    .filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value)
    .sort()
    .join();
}

/** The Metro configuration of this project and of `dev/`. */
function createMetroConfig(projectRoot) {
  // Expo's default configuration, plus the debug ids by which Sentry finds a bundle's source map.
  const config = getSentryExpoConfig(projectRoot, {
    includeWebReplay: false,
    injectReleaseForWeb: false,
    enableSourceContextInDevelopment: false,
  });
  // expo-sqlite runs as WebAssembly in browsers.
  config.resolver.assetExts.push('wasm');
  // Babel inlines these values, so a cached module would keep those of an earlier build.
  config.cacheVersion += serializePublicEnvironment();

  const { getTransformOptions } = config.transformer;
  config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
    assertApiUrlIsSet(options.platform);
    return getTransformOptions(entryFiles, options, getDependencies);
  };
  return config;
}

module.exports = { createMetroConfig };
