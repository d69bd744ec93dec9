import { StackActions, useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import { useContentInfo } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { shortMeaning, showReading } from '../../core/kanji/kanji.js';
import { countOf } from '../../core/text/wording.js';
import { Badges } from '../dictionary/Badges.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { Headword } from '../japanese/Headword.js';
import { WordLine } from '../reading/WordLine.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Panel } from '../ui/Panel.js';
import { Section } from '../ui/Section.js';
import { StrokeOrder } from '../writing/StrokeOrder.js';
import { Aid } from './Aid.js';
import { LinkRow, OnwardRow } from './LinkRow.js';

/** @import { Kanji, KanjiPart, KanjiReading } from '../../core/kanji/kanji.js' */

const READINGS_IN_AN_ANSWER = 3;
const READING_WIDTH = 96;

/** @param {{ word: import('../../core/item.js').Face }} props */
const WordAndMeaning = ({ word }) => (
  <View style={styles.fill}>
    <WordLine word={word} variant="inline" />
    <AppText variant="small" color="muted">
      {word.meaning}
    </AppText>
  </View>
);

/** @param {{ title: string, readings: KanjiReading[] }} props */
function Readings({ title, readings }) {
  const { largeText } = useTheme();
  if (readings.length === 0) return null;
  const others = readings.filter(({ word }) => !word).map(({ text }) => showReading(text));
  const hasWords = others.length < readings.length;
  return (
    <Section title={title}>
      {readings.map(
        ({ text, word }) =>
          word && (
            <LinkRow key={text} item={word.item}>
              <View style={[styles.fill, !largeText && styles.sideBySide]}>
                <AppText variant="inline" color="primary" style={!largeText && styles.reading}>
                  {showReading(text)}
                </AppText>
                <WordAndMeaning word={word} />
              </View>
            </LinkRow>
          ),
      )}
      {others.length > 0 && (
        <AppText variant={hasWords ? 'small' : 'inline'} color={hasWords ? 'muted' : 'text'}>
          {`${hasWords ? 'Also ' : ''}${others.join('、')}`}
        </AppText>
      )}
    </Section>
  );
}

/** @param {Pick<Kanji, 'on' | 'kun'>} props */
const BothReadings = ({ on, kun }) => (
  <>
    <Readings title="On readings, from Chinese" readings={on} />
    <Readings title="Kun readings, native Japanese" readings={kun} />
  </>
);

/** The keyword stands out from the rest. @param {{ kanji: Kanji }} props */
function Meanings({ kanji }) {
  const [keyword, ...others] = kanji.meanings;
  return (
    <AppText variant="lead" color="muted" centered>
      {keyword ? (
        <AppText variant="lead" bold>
          {keyword}
        </AppText>
      ) : (
        shortMeaning(kanji)
      )}
      {others.map((meaning) => `, ${meaning}`).join('')}
    </AppText>
  );
}

/** @param {{ part: KanjiPart, sound: Kanji['sound'] }} props */
function PartRow({ part: { shape, name, kanji }, sound }) {
  const navigation = useNavigation();
  const hasPartPages = useContentInfo().kind !== 'starter';
  const notes = [
    kanji && kanji !== shape && `A form of ${kanji}.`,
    sound?.shape === shape && `${sound.isExact ? 'Gives' : 'Hints at'} the sound ${sound.reading}.`,
  ].filter(Boolean);
  const words = (
    <>
      <AppText variant="listWord">{shape}</AppText>
      <View style={styles.fill}>
        <AppText>{name}</AppText>
        {notes.length > 0 && (
          <AppText variant="small" color="muted">
            {notes.join(' ')}
          </AppText>
        )}
      </View>
    </>
  );
  return hasPartPages ? (
    <OnwardRow onPress={() => navigation.dispatch(StackActions.push('Part', { shape }))}>
      {words}
    </OnwardRow>
  ) : (
    <LinkRow item={kanji ? { kind: 'kanji', key: kanji } : null}>{words}</LinkRow>
  );
}

/** The back of a kanji's card, which keeps to what was to be recalled. @param {{ kanji: Kanji }} props */
export const KanjiAnswer = ({ kanji }) => (
  <>
    <Panel>
      <Headword text={kanji.character} />
      <Meanings kanji={kanji} />
      {kanji.aid && <Aid text={kanji.aid} variant="small" color="muted" centered />}
    </Panel>
    <BothReadings
      on={kanji.on.slice(0, READINGS_IN_AN_ANSWER)}
      kun={kanji.kun.slice(0, READINGS_IN_AN_ANSWER)}
    />
  </>
);

/** A kanji on its own screen and in a lesson. @param {{ kanji: Kanji, inLesson?: boolean }} props */
export function KanjiPage({ kanji, inLesson }) {
  const { character, level, strokes, strokeCount, parts, aid, sound, words } = kanji;
  const navigation = useNavigation();
  return (
    <>
      <Panel>
        <View style={styles.forms}>
          <View style={styles.printed}>
            <Headword text={character} />
            <Badges level={level} />
          </View>
          {strokes && <StrokeOrder character={character} strokes={strokes} playsAtOnce />}
        </View>
        <Meanings kanji={kanji} />
        {strokes && (
          <Button
            kind="secondary"
            icon={PenLine}
            label="Practise"
            onPress={() =>
              navigation.dispatch(
                StackActions.push('Writing', {
                  target: character,
                  ...(!inLesson && { alone: true }),
                }),
              )
            }
          />
        )}
        {!strokes && strokeCount !== null && (
          <AppText variant="small" color="muted" centered>
            {countOf(strokeCount, 'stroke')}. No stroke order is recorded for this rare kanji.
          </AppText>
        )}
      </Panel>
      {(aid || parts.length > 0) && (
        <Section title={aid ? 'To remember it' : 'Parts'}>
          {aid && <Aid text={aid} />}
          {parts.map((part) => (
            <PartRow key={part.shape} part={part} sound={sound} />
          ))}
        </Section>
      )}
      <BothReadings on={kanji.on} kun={kanji.kun} />
      {words.length > 0 && (
        <Section title="Example words">
          {words.map((word) => (
            <LinkRow key={word.key} item={word}>
              <WordAndMeaning word={word} />
            </LinkRow>
          ))}
        </Section>
      )}
      {!strokes && <StarterNotice lacks="Stroke order" />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  reading: { minWidth: READING_WIDTH },
  forms: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACE.lg },
  printed: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.lg },
});
