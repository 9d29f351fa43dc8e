const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

// PDF.js needs its worker as a file of its own, so both are served statically instead of bundled.
for (const name of ['pdf.min.mjs', 'pdf.worker.min.mjs']) {
  cpSync(
    require.resolve(`pdfjs-dist/legacy/build/${name}`),
    path.join(__dirname, 'public', 'pdfjs', name),
  );
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = ['server', '.data', 'test-results']
  .map(
    (directory) => new RegExp(`^${RegExp.escape(path.join(repositoryRoot, directory, path.sep))}`),
  )
  .concat(config.resolver.blockList);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
