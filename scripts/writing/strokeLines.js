import { createInterface } from 'node:readline';

export const MAX_POINTS = 5000;

/** @param {unknown} point */
const isPoint = (point) =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);

/** @param {unknown} points */
export const isStroke = (points) =>
  Array.isArray(points) && points.length <= MAX_POINTS && points.every(isPoint);

/**
 * Prints one line of JSON for each one read.
 * @param {(question: any) => Promise<object>} answer
 * @param {object} refusal Printed with an `error` for a line that cannot be answered.
 */
export async function answerLines(answer, refusal) {
  // A reader that has seen enough, such as `head`, is no failure.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(await answer(JSON.parse(line.trim()) ?? {})));
    } catch (error) {
      process.exitCode = 1;
      console.log(JSON.stringify({ ...refusal, error: /** @type {Error} */ (error).message }));
    }
  }
}
