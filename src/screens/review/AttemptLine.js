import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { differenceOf } from '../../core/text/difference.js';

/** @param {{ label: string, parts: string[], color: 'green' | 'amber' | 'vermilion' }} props */
const Compared = ({ label, parts: [before, different, after], color }) => (
  <AppText variant="sentence" centered>
    <AppText color="muted">{label} </AppText>
    {before}
    <AppText variant="sentence" color={color} style={styles.different}>
      {different}
    </AppText>
    {after}
  </AppText>
);

/**
 * Above a card's back: how the typed answer fared.
 * @param {import('./useTypedAttempt.js').Attempt & { thing: string }} props
 */
export function AttemptLine({ text, wanted, verdict, thing }) {
  if (verdict === 'right' || verdict === 'near') {
    const opening = verdict === 'right' ? 'Correct' : `Good Japanese, but another ${thing}`;
    return (
      <AppText
        role="alert"
        aria-live="polite"
        bold
        centered
        color={verdict === 'right' ? 'green' : 'amber'}
      >
        {`${opening}: ${text.trim()}`}
      </AppText>
    );
  }
  const difference = differenceOf(text, wanted);
  const isSure = verdict === 'wrong';
  return (
    <View role="alert">
      <Compared label="You typed" parts={difference.typed} color={isSure ? 'vermilion' : 'amber'} />
      <Compared label="The answer is" parts={difference.wanted} color="green" />
      {!isSure && (
        <AppText variant="small" color="muted" centered>
          Yours may be a slip, or another way to say it that this card does not know.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ different: { textDecorationLine: 'underline' } });
