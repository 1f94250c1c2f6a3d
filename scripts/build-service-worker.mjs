// Usage: node scripts/build-service-worker.mjs OUTPUT_DIRECTORY
import {generateSW} from 'workbox-build';

const [outputDirectory] = process.argv.slice(2);

const {warnings} = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  globIgnores: ['404.html', 'serve.json'],
  swDest: `${outputDirectory}/service-worker.js`,
  // CanvasKit is 8 MB.
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  dontCacheBustURLsMatching: /^_next\/static\//,
  ignoreURLParametersMatching: [/./],
  // An open tab keeps the files of its own version until it closes.
  skipWaiting: false,
  // The first visit works offline without a reload.
  clientsClaim: true,
  importScripts: ['/worker-script-handler.js'],
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// A warning means that a file is missing from the precache.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
