import { UNIT_TITLES } from './unitTitles.js';

/**
 * A track's lessons under their headings.
 * @template {{ id: string }} One
 * @param {import('./tracks.js').Track} track @param {One[]} lessons
 */
export function unitsOf(track, lessons) {
  /** @type {{ number: number, title: string, lessons: One[] }[]} */
  const units = [];
  for (const lesson of lessons) {
    const title = UNIT_TITLES[track][lesson.id];
    if (title || units.length === 0) {
      units.push({ number: units.length + 1, title: title ?? 'First lessons', lessons: [] });
    }
    units[units.length - 1].lessons.push(lesson);
  }
  return units;
}

/** @param {{ percent: number, isSkipped?: boolean }} lesson */
export const isBehind = ({ percent, isSkipped }) => percent === 100 || Boolean(isSkipped);
