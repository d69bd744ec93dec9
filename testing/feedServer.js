import { createServer } from 'node:http';

/** An item of the feed. A higher number is a later one. */
export const newsItem = (number, fields = {}) => ({
  id: `item-${number}`,
  title: `ニュース${number}番`,
  body: '電車が遅れています。駅で友達を待ちました。',
  bodyRuby:
    '<ruby>電車<rt>でんしゃ</rt></ruby>が<ruby>遅<rt>おく</rt></ruby>れています。<ruby>駅<rt>えき</rt></ruby>で<ruby>友達<rt>ともだち</rt></ruby>を<ruby>待<rt>ま</rt></ruby>ちました。',
  publishedAt: new Date(Date.UTC(2026, 11, 1, 12, number)).toISOString(),
  level: 'N4',
  ...fields,
});

/** A feed on loopback. `answer` is a list of items, or a function that is handed the response. */
export async function startFeedServer() {
  const feed = { answer: [], requests: 0 };
  const server = createServer((_, response) => {
    feed.requests += 1;
    response.setHeader('access-control-allow-origin', '*');
    if (typeof feed.answer === 'function') feed.answer(response);
    else response.end(JSON.stringify(feed.answer));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return Object.assign(feed, {
    url: `http://127.0.0.1:${server.address().port}/news.json`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
