import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { RELEARN_MINUTES } from '../../core/review/schedule.js';
import { FIRST_WAY, WAYS } from '../../core/review/ways.js';
import { countOf } from '../../core/text/wording.js';
import { GRADES } from '../review/GradeButtons.js';

/**
 * @param {object} props
 * @param {string | number} props.at A day or a time.
 * @param {string} props.what
 * @param {import('../../context/theme/theme.js').ColorName} [props.color]
 * @param {string} [props.outcome]
 */
const Event = ({ at, what, color, outcome }) => (
  <View accessible style={styles.event}>
    <AppText color="muted" style={styles.date}>
      {moment(at).format('D MMM YYYY')}
    </AppText>
    <AppText bold={Boolean(color)} color={color} style={styles.what}>
      {what}
    </AppText>
    <AppText color="muted">{outcome}</AppText>
  </View>
);

/** @param {NonNullable<Awaited<ReturnType<typeof import('../../context/deck/deckReads.js').readCardWithHistory>>>} props */
export function CardHistory({ card, history }) {
  const earlier = card.reviews - history.length;
  const events = history.map(({ id, way, grade, day, newInterval }) => (
    <Event
      key={id}
      at={day}
      what={GRADES[grade - 1].name + (way === FIRST_WAY ? '' : ` · ${WAYS[way].name}`)}
      color={GRADES[grade - 1].color}
      outcome={newInterval ? countOf(newInterval, 'day') : `${RELEARN_MINUTES} min`}
    />
  ));
  // A card that was reset and then marked has reviews from before that.
  const sinceMarked = history.filter(({ at }) => at >= (card.knownAt ?? 0)).length;
  return (
    <View style={styles.events}>
      {events.slice(0, sinceMarked)}
      {card.knownAt !== null && <Event at={card.knownAt} what="Marked as known" />}
      {events.slice(sinceMarked)}
      {earlier > 0 && <AppText color="muted">{countOf(earlier, 'earlier review')}</AppText>}
      <Event at={card.createdAt} what="Added" />
    </View>
  );
}

const styles = StyleSheet.create({
  events: { gap: SPACE.sm },
  event: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  date: { minWidth: '34%' },
  what: { flexGrow: 1, flexShrink: 1 },
});
