import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { Picture } from '../../components/japanese/Picture.js';
import { Sentence } from '../../components/japanese/Sentence.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Panel } from '../../components/ui/Panel.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { lookalikeHint } from '../../core/dictionary/lookalikeHint.js';
import { sentenceToAskIn } from '../../core/grammar/particles.js';
import { romanize } from '../../core/text/romanize.js';
import { romanizeSentence } from '../../core/text/romanizeSentence.js';
import { GapFront } from './GapFront.js';

/** @import { ShownCard } from '../../context/review/reviewSlice.js' */

/** A particle's card shows it in the course's sentence, unless it teaches another sense. @param {ShownCard} shown */
const sentenceOf = ({ card, subject }) =>
  subject?.kind === 'word' && card.sense === null ? sentenceToAskIn(subject.word) : null;

/** What the card asks. @param {ShownCard} props */
function Prompt({ card, subject }) {
  if (subject?.kind === 'grammar') return <GapFront point={subject.point} reps={card.reps} />;
  const sentence = sentenceOf({ card, subject });
  if (!sentence) return <Headword text={(subject ?? card).headword} />;
  return (
    <View style={styles.centered}>
      <Sentence segments={sentence.segments} variant="listWord" />
      <AppText color="muted" centered>
        What does {subject?.headword} do here?
      </AppText>
    </View>
  );
}

/** The lines of the hint for a beginner; none where it would give nothing. @param {ShownCard} shown */
function readingHint({ card, subject }) {
  if (card.kind === 'kanji' || card.kind === 'grammar' || card.reading === '') return [];
  const sentence = sentenceOf({ card, subject });
  if (sentence) return [romanizeSentence(sentence.words)];
  const { headword, reading } = subject ?? card;
  const romaji =
    subject?.kind === 'phrase'
      ? romanizeSentence(subject.phrase.example.words)
      : romanize(reading, subject?.kind === 'word' ? subject.word : undefined);
  return reading === headword ? [romaji] : [reading, romaji];
}

/** @param {ShownCard} props */
export function CardFront({ card, subject }) {
  const { showRomaji, pictureOnFront } = useSettings();
  const [isHinted, setHinted] = useState(false);
  const word = subject?.kind === 'word' ? subject.word : null;
  const picture = pictureOnFront && card.sense === null && word?.course?.picture;
  const hint = showRomaji ? readingHint({ card, subject }) : [];
  const lines = [
    word && !sentenceOf({ card, subject }) ? lookalikeHint(word) : null,
    ...(isHinted ? hint : []),
  ].filter(Boolean);
  return (
    <Panel style={styles.front}>
      {card.kind === 'kanji' && (
        <AppText variant="small" color="muted" bold centered>
          Kanji
        </AppText>
      )}
      {picture && <Picture svg={picture} label="A picture of its meaning" />}
      <Prompt card={card} subject={subject} />
      {lines.map((line) => (
        <AppText key={line} color="muted" centered>
          {line}
        </AppText>
      ))}
      {card.state === 'new' && (
        <AppText variant="small" color="vermilion" bold centered>
          New card
        </AppText>
      )}
      {hint.length > 0 && !isHinted && (
        <Button kind="plain" label="Hint: reading" onPress={() => setHinted(true)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, justifyContent: 'center' },
  centered: { alignItems: 'center', gap: SPACE.sm },
});
