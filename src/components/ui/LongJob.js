import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { AppText } from './AppText.js';
import { ProgressBar } from './ProgressBar.js';

/** Runs a job that says how far it is. `percent` is null while none runs. */
export function useLongJob() {
  const [percent, setPercent] = useState(/** @type {number | null} */ (null));
  /**
   * @template Result
   * @param {(onProgress: (fraction: number) => void) => Promise<Result>} job
   */
  function run(job) {
    setPercent(0);
    return job((fraction) => setPercent(Math.round(100 * fraction))).finally(() =>
      setPercent(null),
    );
  }
  return { percent, run };
}

/** Takes the place of the buttons that began a job. @param {{ label: string, percent: number }} props */
export const LongJob = ({ label, percent }) => (
  <View style={styles.job}>
    <AppText role="status">{label}…</AppText>
    <ProgressBar label={label} percent={percent} />
  </View>
);

const styles = StyleSheet.create({
  job: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: SPACE.sm },
});
