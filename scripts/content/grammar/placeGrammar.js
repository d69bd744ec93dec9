/** @import { Track } from '../../../src/core/lessons/tracks.js' */
/** @import { BuildLesson } from '../course/arrangeTracks.js' */
/** @import { Grammar } from './readGrammar.js' */
import _ from 'lodash';
import { patternText } from '../../../src/core/grammar/point.js';

/** JFT Basic is at about level A2. */
export const JFT_LEVELS = ['N5', 'N4'];

/**
 * How many of the track's lessons come before each grammar lesson. One with no place of its own is
 * spread evenly between its neighbours, and none overtakes another.
 * @param {number[]} wanted Below 0 where it has no place. @param {number} count Of the track's lessons.
 */
function placesAmong(wanted, count) {
  const places = [1, ...wanted, count];
  const evenly = places.map((place, at) => {
    if (place >= 0) return place;
    const [from, to] = [
      _.findLastIndex(places, (other) => other >= 0, at),
      _.findIndex(places, (other) => other >= 0, at),
    ];
    return Math.round(places[from] + ((places[to] - places[from]) * (at - from)) / (to - from));
  });
  return wanted.map((_place, at) => Math.min(...evenly.slice(at + 1)));
}

/**
 * Puts a track's grammar lessons among its others, where content/grammar/order.tsv says.
 * @template {{ id: string }} Other
 * @param {Other[]} others @param {Track} track @param {Grammar} grammar
 * @returns {(Other | BuildLesson)[]}
 */
export function withGrammar(others, track, { lessons, order }) {
  const own = lessons.filter(({ level }) =>
    track === 'JFT' ? JFT_LEVELS.includes(level) : level === track,
  );
  const places = placesAmong(
    own.map(({ id }) => {
      const row = _.find(order, { lesson: id });
      return _.findIndex(others, (other) => other.id === row?.[track === 'JFT' ? 'jft' : 'before']);
    }),
    others.length,
  );
  const placed = own.map(({ id, title, points }, at) => ({
    place: places[at],
    /** @type {BuildLesson} */
    lesson: {
      id,
      type: 'grammar',
      title,
      preview: _.uniq(points.map(patternText)).slice(0, 3),
      keys: _.map(points, 'id'),
    },
  }));
  const all = [...placed, ...others.map((lesson, place) => ({ place, lesson }))];
  return _.sortBy(all, 'place').map(({ lesson }) => lesson);
}
