import { copyFileSync, mkdirSync } from 'node:fs';
import { SET_BREAK } from '../../src/data/content/testMaterial.js';
import { buildPaths, readBuildInputs, saveBuild } from '../content/buildFolder.js';
import { fingerprint } from '../content/fingerprint.js';
import { DatabaseSync } from '../sqlite/nodeDatabase.js';

export const FIRST_VISIT_FOLDER = 'build/first-visit';

/**
 * Copies the starter, and adds the kana's strokes, which a beginner's first lesson shows. It also takes the
 * full dictionary's wrong options: the course alone cannot know that 模範 and 手本 are both "a model".
 * @param {{ starterFolder: string, contentFolder: string, outFolder: string }} folders
 */
export async function writeFirstVisitDictionary({ starterFolder, contentFolder, outFolder }) {
  const inputs = readBuildInputs(starterFolder);
  if (!inputs) throw new Error(`There is no starter dictionary in ${starterFolder}.`);
  mkdirSync(outFolder, { recursive: true });
  await saveBuild(outFolder, inputs, (path) => {
    copyFileSync(buildPaths(starterFolder).database, path);
    const db = new DatabaseSync(path);
    try {
      const info = /** @type {any} */ (db.prepare('SELECT * FROM info').get());
      const schema = db.prepare("SELECT sql FROM sqlite_master WHERE name = 'info'").get();
      db.prepare('ATTACH ? AS whole').run(buildPaths(contentFolder).database);
      for (const table of ['test_word', 'test_pool']) {
        db.exec(
          `DELETE FROM main.${table}; INSERT INTO main.${table} SELECT * FROM whole.${table}`,
        );
      }
      db.exec(`INSERT INTO main.strokes SELECT * FROM whole.strokes
        WHERE code BETWEEN unicode('ぁ') AND unicode('ヿ')`);
      // One set of options a word, and no exams, keep the first visit small.
      db.exec(`DETACH whole;
        DELETE FROM exam_paper; DELETE FROM exam_word;
        UPDATE test_word SET foils = substr(foils, 1, instr(foils || '${SET_BREAK}', '${SET_BREAK}') - 1);
        DROP TABLE info; VACUUM`);

      // As in any dictionary, the version must end the file.
      const version = fingerprint([path]).slice(0, info.version.length);
      const row = Object.values({ ...info, version });
      db.exec(`${schema?.sql}`);
      db.prepare(`INSERT INTO info VALUES (${row.map(() => '?')})`).run(...row);
      return version;
    } finally {
      db.close();
    }
  });
}
