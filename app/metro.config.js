const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Xcode and Gradle start Metro themselves, so this is the one place that every build passes.
execFileSync(process.execPath, [require.resolve('./build/map-assets.mjs')], { stdio: 'inherit' });

module.exports = getDefaultConfig(__dirname);
