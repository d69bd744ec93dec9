import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Panel } from '../../components/ui/Panel.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { SPACE } from '../../context/theme/theme.js';
import { KINDS } from '../../core/kinds.js';
import { findingOf } from '../../core/placement/findings.js';
import { countOf } from '../../core/text/wording.js';

/** @param {ReturnType<typeof findingOf>} props */
function Finding({ kind, known, size, first }) {
  const { one, several, heading } = KINDS[kind];
  return (
    <View style={styles.finding}>
      <AppText bold>
        {known > 0 ? `About ${countOf(known, one, several)}` : `${heading}: a fresh start`}
      </AppText>
      <ProgressBar label={`${heading} of the course known`} percent={(100 * known) / size} />
      <AppText variant="small" color="muted">
        {first
          ? `Start at ${first.track}, lesson ${first.number}: ${first.title}`
          : 'You are past the last lesson.'}
      </AppText>
    </View>
  );
}

/**
 * About how much of each kind the learner knows, and its first lesson.
 * @param {{ ladders: import('../../core/placement/ladder.js').Ladders, starts: import('../../core/placement/placementTest.js').Start[] }} props
 */
export const Findings = ({ ladders, starts }) => (
  <Panel style={styles.panel}>
    {starts.map((start) => (
      <Finding key={start.kind} {...findingOf(ladders, start)} />
    ))}
  </Panel>
);

const styles = StyleSheet.create({ panel: { gap: SPACE.lg }, finding: { gap: SPACE.xs } });
