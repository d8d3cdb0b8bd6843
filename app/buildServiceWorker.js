// Usage: node buildServiceWorker.js <directory of a web export>
const { join } = require('node:path');
const { generateSW } = require('workbox-build');

async function buildServiceWorker(exportDirectory) {
  const { warnings } = await generateSW({
    globDirectory: exportDirectory,
    globPatterns: ['**/*.{html,js,css,wasm,png,ico,webmanifest}'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    // Expo puts a content hash in these names, so they can come from the HTTP cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    // Only navigations get the fallback and there is no runtime caching, so API calls always use the network.
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/],
    clientsClaim: true,
    // The previous worker keeps serving its own chunks until its tabs close or the learner updates.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(exportDirectory, 'sw.js'),
  });
  // Workbox only warns about a file that it leaves out, which would break the offline start.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

buildServiceWorker(process.argv[2]);
