// The libraries for these formats throw on a blank line in a cue, or on a missing one between cues.
/** @import { Work } from './chapters.js' */
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import zipObject from 'lodash/zipObject.js';
import { parseRuby } from '../text/ruby.js';
import { linesOf, markRuby } from './markedText.js';

/** @typedef {{ start: number, end: number, lines: string[] }} Cue Times are in seconds. */

const TIME = '(?:\\d{1,3}:)?\\d{1,2}:\\d{1,2}(?:[.,:]\\d{1,3})?';
const TIMING = new RegExp(`^[^\\S\\n]*(${TIME}) *-{1,2}> *(${TIME}).*$`, 'm');
const WORD_TIMING = new RegExp(`<${TIME}>`, 'g');
/** Japanese subtitles put narration in angle brackets, so only the formats' own tags are tags. */
const NO_TAG =
  /<(?!\/?(?:[bius]|c|v|ruby|r[tpb]|br|font|span|lang)(?:\.[^\s<>]*)? ?\/?>|(?:v|lang)[\s.]|(?:font|span)\s+[\w-]+\s*=)/gi;
const STYLE_CODE = /\{(?:\\|[a-z]:)[^{}]*\}/gi;

/** A text with more than this before its first timing only quotes one. */
const LONGEST_PREAMBLE = 500;

const ASS_EVENTS = /^ *\[Events\]\s+(?:Format *:(.*))?/im;
const ASS_EVENT = /^ *(Dialogue|Comment) *:(.*)$/gim;
const ASS_FORMAT = 'Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';

/** @param {string} time */
const secondsOf = (time) =>
  time
    .replace(',', '.')
    .split(':', 3)
    .reduce((seconds, part) => 60 * seconds + Number(part), 0);

/** ASS writes a break and a hard space so, and so do files that were converted from it. @param {string} text */
const withBreaks = (text) => text.replace(/\\[Nn]/g, '\n').replace(/\\h/g, ' ');

/** @param {string} text */
const linesOfCue = (text) =>
  linesOf(
    parseRuby(
      withBreaks(text.replace(STYLE_CODE, '')).replace(WORD_TIMING, '').replace(NO_TAG, '&lt;'),
    )
      .map(markRuby)
      .join(''),
  );

/** What follows a cue's text is the next one's number. @param {string} body */
const srtText = (body, isLast = false) =>
  isLast ? body : body.replace(/(^|\n)[ \uFEFF]*\d+ *\n{1,3}$/, '');

/** In VTT it may be a note, a style, or any name. @param {string} body @param {boolean} isLast */
function vttText(body, isLast) {
  const blocks = (isLast ? `${body}\n\n` : body).split(/\n *\n/);
  if (blocks.length === 1) return srtText(body);
  return blocks
    .slice(0, -1)
    .filter((block, at) => at === 0 || !/^\s*(NOTE|STYLE|REGION)\b/.test(block))
    .join('\n');
}

/**
 * @param {string} text @param {(body: string, isLast: boolean) => string} textOf
 * @returns {Cue[]}
 */
function timedCues(text, textOf) {
  const parts = chunk(text.split(TIMING).slice(1), 3);
  return parts.map(([start, end, body], at) => ({
    start: secondsOf(start),
    end: secondsOf(end),
    lines: linesOfCue(textOf(body, at === parts.length - 1)),
  }));
}

/** Leaves out all that is in braces, and the drawings between \p1 and \p0. @param {string} text */
function spokenPart(text) {
  let isDrawing = false;
  const parts = text.split(/\{([^{}]*)\}/).filter((part, at) => {
    if (at % 2 === 0) return !isDrawing;
    for (const [, scale] of part.matchAll(/\\p(\d+)/g)) isDrawing = Number(scale) > 0;
    return false;
  });
  return parts.join('');
}

/** @param {string} text @returns {Cue[]} */
function assEvents(text) {
  const names = (ASS_EVENTS.exec(text)?.[1] ?? ASS_FORMAT).toLowerCase().match(/\w+/g) ?? [];
  return [...text.matchAll(ASS_EVENT)].flatMap(([, kind, event]) => {
    const fields = event.split(',');
    const { start = '', end = '', effect } = zipObject(names, fields);
    // Karaoke is drawn by the syllable, as "fx", from a line that stays as a comment.
    if (/^c/i.test(kind) ? effect !== 'karaoke' : effect === 'fx') return [];
    const said = spokenPart(fields.slice(names.length - 1).join(','));
    return { start: secondsOf(start), end: secondsOf(end), lines: linesOfCue(said) };
  });
}

/** An ASS file is in no order, and draws one line several times over for an outline or a move. @param {string} text */
function assCues(text) {
  /** @type {Map<string, number>} */
  const shownUntil = new Map();
  return sortBy(assEvents(text), 'start').filter(({ start, end, lines }) => {
    const until = shownUntil.get(lines.join()) ?? -1;
    shownUntil.set(lines.join(), Math.max(end, until));
    return start > until;
  });
}

/** Automatic captions roll: each cue repeats the line before its own. @param {Cue[]} cues */
function withoutRolling(cues) {
  let last = '';
  return cues.map((cue) => {
    const lines = cue.lines[0] === last ? cue.lines.slice(1) : cue.lines;
    last = cue.lines.at(-1) ?? last;
    return { ...cue, lines };
  });
}

/** A paragraph for each cue, or null if the text is not subtitles. @param {string} text @returns {Work | null} */
export function readSubtitles(text) {
  /** @param {string} format @param {Cue[]} cues */
  function work(format, cues) {
    const lines = cues.map((cue) => cue.lines.join(' ')).filter(Boolean);
    return { format, chapters: [{ title: null, lines }] };
  }
  if (/^\s*WEBVTT/.test(text)) {
    const cues = timedCues(text, vttText);
    const rolls = /<[\d:.]+><c[.>]/.test(text);
    return work('vtt', rolls ? withoutRolling(cues) : cues);
  }
  if (ASS_EVENTS.test(text) && /^ *Dialogue *:/im.test(text)) return work('ass', assCues(text));
  const firstTiming = text.search(TIMING);
  if (firstTiming < 0 || firstTiming > LONGEST_PREAMBLE) return null;
  const preamble = { start: 0, end: 0, lines: linesOfCue(srtText(text.slice(0, firstTiming))) };
  return work('srt', [preamble, ...timedCues(text, srtText)]);
}
