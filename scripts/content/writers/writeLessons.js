import { LIST_BREAK } from '../../../src/data/content/lessons.js';
import { TRACKS } from '../../../src/core/lessons/tracks.js';
import { arrangeTracks } from '../course/arrangeTracks.js';
import { withGrammar } from '../grammar/placeGrammar.js';
import { writeTable } from './writeTable.js';

/** A lesson that stands in two tracks has a row in each. @type {import('./writeTable.js').Writer} */
export function writeLessons(db, content) {
  const tracks = arrangeTracks(content);
  writeTable(
    db,
    'lesson',
    '(track TEXT, number INTEGER, id TEXT, type TEXT, title TEXT, preview TEXT, keys TEXT, PRIMARY KEY (track, number))',
    TRACKS.flatMap((track) =>
      withGrammar(tracks[track], track, content.grammar).map(
        ({ id, type, title, preview, keys }, index) => {
          return [
            track,
            index + 1,
            id,
            type,
            title,
            preview.join(LIST_BREAK),
            keys.join(LIST_BREAK),
          ];
        },
      ),
    ),
  );
  db.exec('CREATE INDEX lesson_by_id ON lesson (id)');
}
