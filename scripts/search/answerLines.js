import { createInterface } from 'node:readline';

/**
 * Prints one line of JSON for each line of the standard input.
 * @param {(line: string) => Promise<object>} answer
 */
export async function answerLines(answer) {
  // A reader that has seen enough, such as `head`, is no failure.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit(0);
  });
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(await answer(line.replace(/^\uFEFF/, ''))));
  }
}
