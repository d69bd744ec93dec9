import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { Picture } from '../../components/japanese/Picture.js';
import { Sentence } from '../../components/japanese/Sentence.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { lookalikeHint } from '../../core/dictionary/lookalikeHint.js';
import { sentenceToAskIn } from '../../core/grammar/particles.js';
import {
  courseOf,
  exampleOf,
  faceOf,
  overUnstudied,
  segmentsOfFace,
} from '../../core/review/cardContent.js';
import { showsFuriganaOnFront } from '../../core/settings.js';
import { romanize } from '../../core/text/romanize.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';

/** @import { ShownCard } from '../../context/review/reviewSlice.js' */

/** A particle's card shows it in the course's sentence, unless it teaches another sense. @param {ShownCard} shown */
const particleSentenceOf = ({ card, subject }) =>
  subject?.kind === 'word' && card.sense === null ? sentenceToAskIn(subject.word) : null;

/** The word, large, and below it the sentence in which it was met. @param {ShownCard} shown */
function Prompt(shown) {
  const { card, subject, studiedKanji } = shown;
  const hasFurigana = showsFuriganaOnFront(useSettings());
  const particleSentence = particleSentenceOf(shown);
  if (particleSentence) {
    return (
      <View style={styles.centered}>
        <Sentence segments={particleSentence.segments} variant="listWord" />
        <AppText color="muted" centered>
          What does {subject?.headword} do here?
        </AppText>
      </View>
    );
  }

  const face = subject?.kind === 'phrase' ? subject : faceOf(shown);
  if (card.kind === 'kanji') return <Headword text={face.headword} isLarge />;
  /** @param {import('../../core/dictionary/entry.js').Segment[]} segments */
  const helped = (segments) =>
    overUnstudied(segments, (kanji) => !hasFurigana || studiedKanji.includes(kanji));
  const example = exampleOf(shown);
  return (
    <View style={styles.centered}>
      <Headword text={face.headword} furigana={helped(segmentsOfFace(face))} isLarge />
      {example && <Sentence segments={helped(example.segments)} />}
    </View>
  );
}

/** The lines of the hint for a beginner; none where it would give nothing. @param {ShownCard} shown */
function readingHint(shown) {
  const { card, subject } = shown;
  if (card.kind === 'kanji' || card.reading === '') return [];
  const sentence = particleSentenceOf(shown);
  if (sentence) return [romanizeSentence(sentence.words)];
  const { headword, reading } = faceOf(shown);
  const romaji =
    subject?.kind === 'phrase'
      ? romanizeSentence(subject.phrase.example.words)
      : romanize(reading, subject?.kind === 'word' ? subject.word : undefined);
  return reading === headword ? [romaji] : [reading, romaji];
}

/** The Japanese, whose reading and meaning are to be recalled. @param {ShownCard} shown */
export function ReadFront(shown) {
  const { subject } = shown;
  const { showRomaji, pictureOnFront } = useSettings();
  const [isHinted, setHinted] = useState(false);
  const word = subject?.kind === 'word' ? subject.word : null;
  const picture = pictureOnFront && courseOf(shown)?.picture;
  const hint = showRomaji ? readingHint(shown) : [];
  const lines = [
    word && !particleSentenceOf(shown) ? lookalikeHint(word) : null,
    ...(isHinted ? hint : []),
  ].filter(Boolean);
  return (
    <>
      {picture && <Picture svg={picture} label="A picture of its meaning" />}
      <Prompt {...shown} />
      {lines.map((line) => (
        <AppText key={line} color="muted" centered>
          {line}
        </AppText>
      ))}
      {hint.length > 0 && !isHinted && (
        <Button kind="plain" label="Hint: reading" onPress={() => setHinted(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', gap: SPACE.sm } });
