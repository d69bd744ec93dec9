/** @import { ExamSegment } from '../../../src/core/exams/examText.js' */
/** @import { Course } from '../course/readCourse.js' */
/** @import { Token, Tokenize } from '../furigana/tokenizer.js' */
import _ from 'lodash';
import { parseExamText } from '../../../src/core/exams/examText.js';
import { overlaps, placed, sliceSegments } from '../../../src/core/reading/ranges.js';
import { readPairs, toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, plainText } from '../../../src/core/text/markup.js';
import { toSegments } from '../furigana/annotate.js';
import { readCounts } from '../furigana/readCounts.js';
import { textOf } from '../furigana/tokenizer.js';

const MOST_TOKENS_A_WORD = 3;
const LEAST_USES = 3;
const USUAL_SHARE = 0.8;
const LONE_KANJI = /^\p{Script=Han}[ぁ-ゖ]*$/u;
/** As a date has them in brackets. */
const WEEKDAYS = new Map(readPairs('月 げつ, 火 か, 水 すい, 木 もく, 金 きん, 土 ど, 日 にち'));
/** 何 is なん before the t, d and n sounds of these endings. */
const AFTER_NAN = /^(で|だ|と|の|な|て)/;

/** The course's words of several characters that it reads in one way only. @param {Course} course */
function courseReadings({ words }) {
  const compounds = words.filter(({ writing }) => writing.length > 1 && hasKanji(writing));
  return new Map(
    [...Map.groupBy(compounds, ({ writing }) => writing)]
      .filter(([, same]) => _.uniqBy(same, 'reading').length === 1)
      .map(([writing, [{ reading }]]) => [writing, toHiragana(reading)]),
  );
}

/** The first kana of its ending mostly settles how a lone kanji is read. @param {string} word */
const keyOf = (word) => word.slice(0, 2);

/** The readings that the course's sentences nearly always give a lone kanji. @param {Course} course */
function usualReadings({ words }) {
  const uses = _.flatMap(words, 'words').flatMap((word) => {
    const [text] = plainText(word).split(/[、。]/);
    return LONE_KANJI.test(text) ? { key: keyOf(text), reading: word[0].reading } : [];
  });
  return new Map(
    [...Map.groupBy(uses, ({ key }) => key)].flatMap(([key, same]) => {
      const counts = Object.entries(_.countBy(same, 'reading'));
      const [reading] = counts.find(([, count]) => count >= USUAL_SHARE * same.length) ?? [];
      return reading && same.length >= LEAST_USES
        ? [[key, { reading, all: _.map(counts, 0) }]]
        : [];
    }),
  );
}

/** @param {Token} token */
const isNounPart = ({ pos }) => /^(名詞,(?!数)|接頭詞)/.test(pos);

/**
 * Gives an exam's text its furigana. They depend on kuromoji and the course alone, so that every
 * build has the readings that were checked.
 * @param {Course} course @param {Tokenize} tokenize
 */
export function furiganaMaker(course, tokenize) {
  const taught = courseReadings(course);
  const usual = usualReadings(course);

  /** The tokenizer reads 日本 as にっぽん, and parts 誕生日. @param {Token[]} tokens */
  function readAsTaught(tokens) {
    /** @type {Token[]} */
    const read = [];
    for (let at = 0, length; at < tokens.length; at += length) {
      const nouns = _.takeWhile(tokens.slice(at, at + MOST_TOKENS_A_WORD), isNounPart);
      length = _.range(nouns.length, 0, -1).find((n) => taught.has(textOf(nouns.slice(0, n)))) ?? 1;
      const text = textOf(tokens.slice(at, at + length));
      const isNan = text === '何' && AFTER_NAN.test(tokens[at + 1]?.text ?? '');
      const reading = isNan ? 'なん' : (nouns.length && taught.get(text)) || tokens[at].reading;
      read.push({ ...tokens[at], text, reading: hasKanji(text) ? reading : null });
    }
    return read;
  }

  /**
   * After a space the tokenizer has no context, and takes 行って for おこなって. Elsewhere it is overruled
   * only where the course never gives its reading.
   * @param {Token} token @param {number} at @param {Token[]} tokens
   */
  function readAsUsual(token, at, tokens) {
    const { text, reading } = token;
    const weekday = tokens[at - 1]?.text.endsWith('（') && WEEKDAYS.get(text);
    if (weekday) return { ...token, reading: weekday };
    const seen = LONE_KANJI.test(text) && usual.get(keyOf(text));
    if (!seen) return token;
    const kana = text.slice(1);
    const opensPhrase = tokens[at - 1]?.text === ' ';
    const isStrange = kana !== '' && !seen.all.some((one) => one + kana === reading);
    return opensPhrase || isStrange ? { ...token, reading: seen.reading + kana } : token;
  }

  /** @param {string} text */
  const guess = (text) => toSegments(readAsTaught(readCounts(tokenize(text)).map(readAsUsual)));

  /**
   * @param {string} markup Its own furigana are kept.
   * @param {{ before?: string, after?: string }} [context] The text around it.
   * @returns {ExamSegment[]}
   */
  return (markup, { before = '', after = '' } = {}) => {
    const written = parseExamText(markup);
    const guessed = guess(before + plainText(written) + after);
    const rubies = placed(guessed).filter(({ segment }) => segment.reading);
    return placed(written).flatMap(({ segment, ...place }) => {
      if (segment.reading || !hasKanji(segment.text)) return segment;
      const range = { start: place.start + before.length, end: place.end + before.length };
      const cutsRuby = rubies.some(
        (ruby) => overlaps(ruby, range) && (ruby.start < range.start || ruby.end > range.end),
      );
      const pieces = cutsRuby ? guess(segment.text) : sliceSegments(guessed, range);
      return pieces.map((piece) => ({ ...segment, ...piece }));
    });
  };
}
