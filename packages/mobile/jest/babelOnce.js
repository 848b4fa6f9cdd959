// Jest would compile each file once for each platform, though Babel's output is the same for both.
const { createTransformer } = require('babel-jest');

const babel = createTransformer({
  // Merging the libraries' own source maps is slow.
  inputSourceMap: false,
  plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
});
const compiled = new Map();

module.exports = {
  canInstrument: true,
  getCacheKey: babel.getCacheKey,
  process(source, path, options) {
    const key = `${path}\n${source}`;
    if (!compiled.has(key))
      compiled.set(key, babel.process(source, path, options));
    return compiled.get(key);
  },
};
