import { createInterface } from 'node:readline';

/**
 * Prints one line of JSON for each line, which are those of the standard input unless given.
 * @param {(line: string) => Promise<object>} answer @param {string[]} [lines]
 */
export async function answerLines(answer, lines) {
  // A reader that has seen enough, such as `head`, is no failure.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit(0);
  });
  for await (const line of lines ??
    createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(await answer(line.replace(/^\uFEFF/, ''))));
  }
}
