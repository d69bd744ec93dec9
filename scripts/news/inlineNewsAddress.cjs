/**
 * A Babel plugin that writes the feed's address in, since a phone has no environment.
 * @param {{ types: any }} babel
 * @param {{ address: string }} options
 */
module.exports = ({ types }, { address }) => ({
  visitor: {
    /** @param {any} path */
    MemberExpression(path) {
      if (path.matchesPattern('process.env.NEWS_URL'))
        path.replaceWith(types.stringLiteral(address));
    },
  },
});
