const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Checks NEWS_URL while the app is built, where a mistake can still be mended.
 * @param {string | undefined} setting
 * @returns {string} Empty for a build with no feed.
 */
function newsAddress(setting) {
  if (!setting?.trim()) return '';
  const url = URL.parse(setting.trim());
  const isSecure =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname));
  // The origin goes into the page's security policy, where a stray sign would change the rule.
  if (!url || !isSecure || /[^\w.:[\]-]/.test(url.host)) {
    throw new Error(
      'NEWS_URL must be a whole https:// address, such as https://example.org/news.json. Phones refuse http://, so that is allowed on localhost only.',
    );
  }
  if (url.username || url.password) {
    throw new Error('NEWS_URL must hold no name or password: anyone with the app can read it.');
  }
  return url.href;
}

module.exports = { newsAddress };
