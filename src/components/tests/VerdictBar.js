import { StyleSheet, View } from 'react-native';
import { useKeys } from '../../context/host/useKeys.js';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

/**
 * The foot of a round. The verdict stands beside the button, so that a small phone has room for all
 * the options. Space also goes on.
 * @param {object} props
 * @param {{ isRight: boolean, text: string }} [props.verdict] Given once the question is answered.
 * @param {string} [props.hint] Stands there until then.
 * @param {() => void} props.onGiveUp
 * @param {() => void} props.onGoOn
 */
export function VerdictBar({ verdict, hint = ' ', onGiveUp, onGoOn }) {
  useKeys(verdict ? { ' ': onGoOn } : {});
  const color = verdict?.isRight ? 'green' : 'vermilion';
  return (
    <View style={styles.bar}>
      <AppText
        role="status"
        variant="small"
        bold
        maxScale={1.4}
        color={verdict ? color : 'muted'}
        style={styles.verdict}
      >
        {verdict?.text ?? hint}
      </AppText>
      {verdict ? (
        <Button label="Continue" onPress={onGoOn} style={styles.button} />
      ) : (
        <Button kind="plain" label="I don’t know" onPress={onGiveUp} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  verdict: { flexGrow: 1, flexBasis: '35%' },
  button: { flexGrow: 1, minWidth: '50%' },
});
