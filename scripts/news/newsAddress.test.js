import { execFileSync } from 'node:child_process';
import { newsAddress } from './newsAddress.cjs';

test.each([
  'example.org/news.json',
  'http://example.org/n',
  'https://a:b@example.org/',
  'https://a;b.org/',
])('a build refuses the address %s', (setting) =>
  expect(() => newsAddress(setting)).toThrow('NEWS_URL must'),
);

test.each(['', 'https://example.org/news.json'])(
  'a phone bundle gets NEWS_URL=%j, under a cache key of its own',
  (address) => {
    const script = `
    const { code } = require('@babel/core').transformFileSync('src/platform/newsAddress.js', { comments: false });
    const exports = {};
    new Function('exports', 'process', code)(exports);
    console.log(JSON.stringify([exports.newsAddress(), require('./metro.config.cjs').cacheVersion]));`;
    const printed = execFileSync(process.execPath, ['-e', script], {
      env: { ...process.env, NODE_ENV: 'production', NEWS_URL: address },
    });
    expect(JSON.parse(printed)).toEqual([address, `news ${address}`]);
  },
);
