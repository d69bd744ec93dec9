import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page } from '../../components/ui/Screen.js';
import { SPACE } from '../../context/theme/theme.js';
import { GapFront } from './GapFront.js';
import { ListenFront } from './ListenFront.js';
import { ReadFront } from './ReadFront.js';
import { RecallFront } from './RecallFront.js';
import { WriteFront } from './WriteFront.js';

/** @import { ShownCard } from '../../context/review/reviewSlice.js' */

const FRONTS = { recognise: ReadFront, recall: RecallFront, listen: ListenFront };

/** What the learner is to do before they turn the card. @param {ShownCard} shown */
export function taskOf({ card, subject }) {
  if (subject?.kind === 'grammar') return 'Recall what fills the gap first.';
  return {
    recognise: 'Recall its reading and meaning first.',
    recall: 'Say or type it in Japanese first.',
    listen: 'Listen, and recall its meaning first.',
    write: 'Write the kanji first.',
  }[card.way];
}

/** @param {ShownCard} shown */
export function CardFront(shown) {
  const { card, subject } = shown;
  // A page that scrolled would take the pen's strokes.
  if (card.way === 'write') return <WriteFront {...shown} />;
  const Front = FRONTS[card.way];
  return (
    <Page>
      <Panel style={styles.front}>
        <View style={styles.labels}>
          {card.kind === 'kanji' && (
            <AppText variant="small" color="muted" bold>
              Kanji
            </AppText>
          )}
          {card.state === 'new' && (
            <AppText variant="small" color="vermilion" bold>
              New card
            </AppText>
          )}
        </View>
        <View style={styles.body}>
          {subject?.kind === 'grammar' ? (
            <GapFront point={subject.point} reps={card.reps} />
          ) : (
            <Front {...shown} />
          )}
        </View>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, gap: 0 },
  labels: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.md },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
});
