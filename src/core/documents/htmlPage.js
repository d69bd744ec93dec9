import { rubyCollector } from '../text/ruby.js';
import { describedCharacter, MISSING } from './aozora.js';
import { BookParser } from './BookParser.js';
import { HEADING, linesOf, markRuby } from './markedText.js';

/** Stands for a line break in the markup until its neighbours are known. */
const SOURCE_BREAK = '\uFEFF';
const BETWEEN_WORDS = /([!-~])\uFEFF+(?=[!-~])/g;

/** Publishers set a rare character as a picture. Any other picture is left out. @param {Record<string, string>} image */
function textOfImage({ alt = '', class: classes = '' }) {
  const isOneCharacter = /^.\p{M}?$/u.test(alt.trim());
  if (!/gaiji/i.test(classes)) return isOneCharacter ? alt : '';
  if (alt.startsWith('※')) return describedCharacter(alt);
  return alt.trim() || MISSING;
}

/**
 * The paragraphs of a page as marked text, cut where an element has one of these ids.
 * @param {string} html @param {Set<string>} [anchors]
 * @returns {{ anchor: string, lines: string[] }[]} The first has the anchor ''.
 */
export function readPage(html, anchors) {
  const { meetTag, meetText, take } = rubyCollector();
  /** @type {{ anchor: string, lines: string[] }[]} */
  const pieces = [];
  let [anchor, preformatted, isInNote] = ['', 0, false];
  function endPiece() {
    const marked = take().map(markRuby);
    // A break in the markup is a space between Latin words, and nothing in Japanese.
    pieces.push({ anchor, lines: linesOf(marked.join('').replace(BETWEEN_WORDS, '$1 ')) });
  }
  const parser = new BookParser(
    {
      onopentag(name, attributes) {
        const id = attributes.id ?? attributes.name;
        if (anchors?.has(id)) {
          endPiece();
          anchor = id;
        }
        meetTag(name, true);
        if (/^h[1-6]$/.test(name)) meetText(HEADING);
        else if (name === 'img') meetText(textOfImage(attributes));
        else if (name === 'td' || name === 'th') meetText(' ');
        else if (name === 'pre') preformatted += 1;
        isInNote = name === 'span' && attributes.class === 'notes';
      },
      onclosetag(name) {
        meetTag(name, false);
        if (name === 'pre') preformatted -= 1;
        isInNote = false;
      },
      ontext(text) {
        // Aozora's own pages keep the typist's notes.
        if (isInNote && text.startsWith('［＃')) return;
        meetText(preformatted ? text : text.replace(/[ \t]{0,200}[\r\n][ \t\r\n]*/g, SOURCE_BREAK));
      },
    },
    { recognizeSelfClosing: true, recognizeCDATA: true },
  );
  parser.end(html);
  endPiece();
  return pieces;
}
