import { DatabaseSync } from '../../sqlite/nodeDatabase.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { readGrammar } from '../grammar/readGrammar.js';
import { splitterOf } from '../split/splitterOf.js';
import { ALL_PAPERS, paperName } from './readExams.js';

export const builtSplitter = () =>
  splitterOf(new DatabaseSync('build/content.db', { readOnly: true }));

/**
 * What a command needs to read the papers that its arguments name, such as N3, N3/1 or JFT/pool.
 * @param {string[]} names None names them all.
 */
export async function loadNamedPapers(names) {
  const keys = (names.length ? names : ['']).flatMap((name) => {
    const found = ALL_PAPERS.filter((key) =>
      paperName(key).toLowerCase().startsWith(name.toLowerCase()),
    );
    if (found.length) return found;
    console.error(`No paper is ${name}. Name one as N3, N3/1 or JFT/pool.`);
    return process.exit(1);
  });
  const content = {
    contentDir: CONTENT_DIR,
    course: readCourse(CONTENT_DIR),
    grammar: readGrammar(CONTENT_DIR),
    tokenize: await loadTokenizer(),
  };
  return { keys, content };
}
