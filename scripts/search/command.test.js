import { spawnSync } from 'node:child_process';

function search(input, db = 'build/test/content.db') {
  const args = ['scripts/search/command.js', '--db', db];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line)),
  };
}

test('answers each line with a line of JSON', () => {
  const { lines } = search('taberu\n\nzzzz\n');
  expect(lines.map(({ query }) => query)).toEqual(['taberu', '', 'zzzz']);
  expect(lines.map(({ results }) => results[0])).toEqual([
    expect.objectContaining({
      id: 1358280,
      headword: '食べる',
      kanji: ['食べる'],
      kana: ['たべる'],
      level: 'N5',
      common: true,
    }),
    undefined,
    undefined,
  ]);
});

test('names the grammar that a line may be', () => {
  const { lines } = search('てはいけません\ndog\n');
  expect(lines[0].grammar[0]).toEqual({
    id: 'te-wa-ikenai',
    pattern: '〜てはいけない',
    level: 'N5',
  });
  expect(lines[1].grammar).toEqual([]);
});

test('gives each result its accents, and each line its names', () => {
  const [line] = search('誕生日\n').lines;
  expect(line.results[0].pitch).toEqual([3]);
  // The starter has no names.
  expect(line.names).toEqual([]);
});

test('reads a file from Windows, with no last line end, as any other', () => {
  expect(search('\uFEFFdog\r\n猫').lines).toEqual(search('dog\n猫\n').lines);
});

test('says that a line is too long, and goes on', () => {
  const { status, lines } = search(`${'a'.repeat(101)}\ndog\n`);
  expect(status).toBe(0);
  expect(lines[0]).toMatchObject({ results: [], error: 'A query has at most 100 characters.' });
  expect(lines[1].results[0].headword).toBe('犬');
});

test('says how to build a dictionary that is missing', () => {
  const { status, stderr } = search('dog\n', 'build/test/none.db');
  expect(status).toBe(1);
  expect(stderr).toContain('npm run content');
});
