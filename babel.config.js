module.exports = function configureBabel(api) {
  // Metro implements import() itself; Jest's CommonJS runtime needs it compiled to require().
  const plugins = api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [];
  return { presets: ['babel-preset-expo'], plugins };
};
