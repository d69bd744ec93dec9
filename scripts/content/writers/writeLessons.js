import { LIST_BREAK } from '../../../src/data/content/lessons.js';
import { arrangeTracks } from '../course/arrangeTracks.js';
import { writeTable } from './writeTable.js';

/** A lesson that stands in two tracks has a row in each. @type {import('./writeTable.js').Writer} */
export function writeLessons(db, content) {
  writeTable(
    db,
    'lesson',
    '(track TEXT, number INTEGER, id TEXT, type TEXT, title TEXT, preview TEXT, keys TEXT, PRIMARY KEY (track, number))',
    Object.entries(arrangeTracks(content)).flatMap(([track, lessons]) =>
      lessons.map(({ id, type, title, preview, keys }, index) => {
        return [track, index + 1, id, type, title, preview.join(LIST_BREAK), keys.join(LIST_BREAK)];
      }),
    ),
  );
  db.exec('CREATE INDEX lesson_by_id ON lesson (id)');
}
