import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

const BOX = 24;

const MARKS = {
  done: { label: 'Done', Icon: Check },
  held: { label: 'Not today', Icon: Minus },
  next: { label: 'Next', Icon: null },
  todo: { label: 'To do', Icon: null },
};

/**
 * A line of the day's list, with its box to tick.
 * @param {object} props
 * @param {keyof typeof MARKS} props.state
 * @param {import('./stepFaces.js').StepFace} props.face
 * @param {React.ReactNode} [props.action] At the end of the line.
 * @param {React.ReactNode} [props.children] Under it.
 */
export function StepRow({ state, face: { title, detail }, action, children }) {
  const { colors, largeText } = useTheme();
  const { label, Icon } = MARKS[state];
  const ink = { done: colors.green, next: colors.primary }[String(state)] ?? colors.outline;
  return (
    <View style={styles.step}>
      <View style={styles.line}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.box, { borderColor: ink }, state === 'next' && styles.bold]}
        >
          {Icon && <Icon size={16} strokeWidth={3} color={ink} aria-hidden />}
        </View>
        <View style={styles.words}>
          <AppText
            role="heading"
            aria-level={2}
            bold={state !== 'held'}
            color={Icon ? 'muted' : 'text'}
          >
            {title}
          </AppText>
          {detail && (
            <AppText variant="small" color="muted">
              {detail}
            </AppText>
          )}
        </View>
        {!largeText && action}
      </View>
      {largeText && action}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: { width: BOX, height: BOX, alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  bold: { borderWidth: 2 },
  words: { flex: 1 },
});
