import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCard } from '../../context/deck/deckQueries.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { useCandidates } from '../../context/reading/readingQueries.js';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { inContext, sentenceAround } from '../../core/reading/lookups.js';
import { meaningsOf, metAs, surroundingsOf } from '../../core/reading/metWord.js';
import { wordFace } from '../../core/subject.js';
import { plainText } from '../../core/text/markup.js';
import { DeckToggle } from '../deck/DeckToggle.js';
import { StarterNotice } from '../dictionary/StarterNotice.js';
import { PatternLink } from '../grammar/PatternLink.js';
import { highlightOf } from '../japanese/Sentence.js';
import { AppText } from '../ui/AppText.js';
import { IconButton } from '../ui/IconButton.js';
import { Message } from '../ui/Message.js';
import { Notice } from '../ui/NoticeHost.js';
import { isSecondTap } from '../ui/secondTap.js';
import { OtherMatches } from './OtherMatches.js';
import { OtherMeanings } from './OtherMeanings.js';
import { SheetEntry } from './SheetEntry.js';

/** @import { Segment } from '../../core/dictionary/entry.js' */

const SLIDE_MS = 150;

/** @param {{ newCard: import('../../core/review/card.js').NewCard }} props */
function SheetToggle({ newCard }) {
  const card = useCard({ kind: newCard.kind, key: newCard.key });
  return <DeckToggle newCard={newCard} card={card} />;
}

/**
 * A tapped word's entry. Its arrows step through the text, since a word is a small thing to hit.
 * @param {object} props
 * @param {Segment[]} props.segments
 * @param {import('../../core/reading/lookups.js').TapTarget[]} props.lookups
 * @param {number} props.place
 * @param {(place: number) => void} props.onMove
 * @param {() => void} props.onClose
 */
export function WordSheet({ segments, lookups, place, onMove, onClose }) {
  const { colors, isShort, largeText } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const openItem = useOpenItem();
  const { lookup = lookups[place], words } = useCandidates(lookups[place]) ?? {};
  const [choices, setChoices] = useState(
    /** @type {Record<number, { id: number, meaning?: string }>} */ ({}),
  );
  const chosen = choices[lookup.start];
  /** @param {number} id @param {string} [meaning] */
  const choose = (id, meaning) => setChoices({ ...choices, [lookup.start]: { id, meaning } });
  const text = plainText(segments);
  const { before, written, after } = inContext(text, lookup);
  const word = words?.find(({ id }) => id === chosen?.id) ?? words?.[0];
  const candidate = lookup.candidates.find(({ id }) => id === word?.id);
  const meanings = word ? meaningsOf(word, surroundingsOf(text, lookups, lookup)) : [];
  const meaning = meanings.find((one) => one.text === chosen?.meaning) ?? meanings[0];
  const met =
    word &&
    candidate &&
    metAs(word, candidate, { written, sentence: sentenceAround(segments, lookup) });
  const look = {
    // One height for every word keeps the arrows under the thumb.
    height: /** @type {`${number}%`} */ (isShort || largeText ? '90%' : '62%'),
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    paddingBottom: insets.bottom,
  };
  /** @param {-1 | 1} step @param {string} label @param {typeof X} icon */
  const arrow = (step, label, icon) => (
    <IconButton
      label={label}
      icon={icon}
      repeats={label}
      disabled={!lookups[place + step]}
      onPress={() => onMove(place + step)}
    />
  );
  return (
    <Modal
      isVisible
      deviceWidth={window.width}
      deviceHeight={window.height}
      aria-label={`Look up ${written}`}
      style={[styles.modal, { marginLeft: insets.left, marginRight: insets.right }]}
      animationInTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.25}
      onBackdropPress={(/** @type {any} */ event = undefined) => isSecondTap(event) || onClose()}
      onBackButtonPress={onClose}
    >
      <View style={[styles.sheet, look]}>
        <View style={[styles.header, { borderColor: colors.hairline }]}>
          <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
          <AppText role="heading" variant="inline" maxScale={1.4} style={styles.fill}>
            <Text style={{ color: colors.muted }}>{before}</Text>
            <Text style={{ backgroundColor: highlightOf(colors) }}>{written}</Text>
            <Text style={{ color: colors.muted }}>{after}</Text>
          </AppText>
          {arrow(-1, 'Previous word', ChevronLeft)}
          {arrow(1, 'Next word', ChevronRight)}
        </View>
        <View style={styles.fill}>
          <ScrollView
            key={`${lookup.start} ${word?.id} ${meaning?.text}`}
            tabIndex={0}
            contentContainerStyle={styles.body}
          >
            {words && word && met && (
              <>
                <SheetEntry
                  word={word}
                  meaning={meaning}
                  met={met}
                  form={candidate?.form}
                  onOpen={() => {
                    onClose();
                    openItem(
                      wordFace(word),
                      meaning.sense === null ? { met } : { met, sense: meaning.sense },
                    );
                  }}
                  onLeave={onClose}
                >
                  <PatternLink
                    text={text}
                    lookups={lookups}
                    place={lookups.findIndex(({ start }) => start === lookup.start)}
                    onLeave={onClose}
                  />
                </SheetEntry>
                <OtherMeanings
                  meanings={meanings.filter((other) => other !== meaning)}
                  onChoose={(other) => choose(word.id, other.text)}
                />
                <OtherMatches
                  words={words.filter((other) => other !== word)}
                  onChoose={({ id }) => choose(id)}
                />
              </>
            )}
            {words?.length === 0 && (
              <>
                <Message
                  title="Not in the dictionary"
                  text="It may be a name, a number or a rare spelling."
                />
                <StarterNotice />
              </>
            )}
          </ScrollView>
          <Notice />
        </View>
        {word && met && (
          <View style={[styles.footer, { borderColor: colors.hairline }]}>
            <SheetToggle
              key={word.id}
              newCard={{
                ...wordFace(word),
                ...met,
                sense: meaning.sense === null ? null : meaning.text,
              }}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', margin: 0 },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
  },
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
});
