module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run a real import(), which is how screens are loaded.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
