const {readdirSync} = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// An inlined require is a function call at each use of an import, which is too
// slow in the per-sample and per-pixel loops of these directories.
const HOT_DIRECTORIES = ['ink', 'scene', 'tools', 'paint', 'export'];

const hotPaths = HOT_DIRECTORIES.flatMap((name) => {
  const directory = path.join(__dirname, 'lib', name);
  return readdirSync(directory, {recursive: true}).map((file) =>
    path.join(directory, file),
  );
});

const blockList = Object.fromEntries(hotPaths.map((file) => [file, true]));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: {blockList}},
    }),
  },
});
