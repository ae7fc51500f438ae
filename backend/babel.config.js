// Only Jest uses Babel here; the server itself runs through tsx.
module.exports = {
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};
