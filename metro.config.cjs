const { getDefaultConfig } = require('@react-native/metro-config');
const { newsAddress } = require('./scripts/news/newsAddress.cjs');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Metro cannot see that Babel reads NEWS_URL, and would serve the last address from its cache.
  cacheVersion: `news ${newsAddress(process.env.NEWS_URL)}`,
};
