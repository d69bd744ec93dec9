import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '../../components/ui/AppText.js';
import { Section } from '../../components/ui/Section.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { ATTEMPTS_SHOWN } from '../../context/tests/testQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { dayOf } from '../../core/days.js';
import { trackName } from '../../core/lessons/tracks.js';
import { hasPassed, leftOutNote, PASS_PERCENT, percentScored } from '../../core/tests/mockTest.js';
import { shortDate } from '../../core/text/wording.js';

/** @import { Attempt } from '../../core/tests/mockTest.js' */

const HEIGHT = 72;
const FEWEST_SLOTS = ATTEMPTS_SHOWN / 2;
const BAR_SHARE = 0.6;
/** A score of nothing still shows that there was an attempt. */
const STUB_HEIGHT = 3;

/** @param {{ attempts: Attempt[] }} props The earliest first. */
function ScoreChart({ attempts }) {
  const { colors } = useTheme();
  const slot = 100 / Math.max(attempts.length, FEWEST_SLOTS);
  const passLine = HEIGHT * (1 - PASS_PERCENT / 100);
  const scores = attempts.map((attempt) => `${percentScored(attempt)}%`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Scores, earliest first: ${scores}`}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT}>
        <Line x1="0" x2="100%" y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.hairline} />
        {attempts.map((attempt, index) => {
          const height = Math.max((HEIGHT * attempt.score) / attempt.count, STUB_HEIGHT);
          return (
            <Rect
              key={attempt.id}
              x={`${(index + (1 - BAR_SHARE) / 2) * slot}%`}
              y={HEIGHT - height}
              width={`${BAR_SHARE * slot}%`}
              height={height}
              rx={2}
              fill={hasPassed(attempt) ? colors.green : colors.outline}
            />
          );
        })}
        <Line
          x1="0"
          x2="100%"
          y1={passLine}
          y2={passLine}
          stroke={colors.text}
          strokeDasharray="3 3"
        />
      </Svg>
      <AppText variant="caption" color="muted">
        Earliest first. The dashed line is the pass mark.
      </AppText>
    </View>
  );
}

/** @param {{ attempt: Attempt, onOpen: () => void }} props */
function AttemptRow({ attempt, onOpen }) {
  const { colors } = useTheme();
  const { score, count, timed, finishedAt } = attempt;
  const isPass = hasPassed(attempt);
  return (
    <Tappable onPress={onOpen} style={[styles.row, { borderColor: colors.hairline }]}>
      <View style={styles.words}>
        <AppText bold>
          {score} of {count}
        </AppText>
        <AppText variant="small" color="muted">
          {shortDate(dayOf(finishedAt))}
          {timed ? ' · timed' : ''}
          {attempt.leftOut.length ? ` · ${leftOutNote(attempt)}` : ''}
        </AppText>
      </View>
      <AppText variant="small" bold={isPass} color={isPass ? 'green' : 'muted'}>
        {percentScored(attempt)}%{isPass ? ' · Pass' : ''}
      </AppText>
      <ChevronRight size={20} color={colors.muted} aria-hidden />
    </Tappable>
  );
}

/** @param {{ track: Attempt['track'], attempts: Attempt[], onOpen: (id: number) => void }} props */
export const PastAttempts = ({ track, attempts, onOpen }) => (
  <Section title="Past attempts">
    {attempts.length === 0 && (
      <AppText color="muted">Your {trackName(track)} scores will be listed here.</AppText>
    )}
    {attempts.length > 0 && <ScoreChart attempts={[...attempts].reverse()} />}
    <View>
      {attempts.map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} onOpen={() => onOpen(attempt.id)} />
      ))}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
