const { newsAddress } = require('./scripts/news/newsAddress.cjs');

module.exports = (api) => {
  const address = api.cache.using(() => newsAddress(process.env.NEWS_URL));
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      './scripts/native/exportNamespace.cjs',
      // A test sets the address as it runs.
      ...(api.env('test') ? [] : [['./scripts/news/inlineNewsAddress.cjs', { address }]]),
    ],
  };
};
