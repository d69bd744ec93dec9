import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Screen } from '../ui/Screen.js';

/**
 * The frame of a test or a round: how far along it is, in words and as a bar.
 * @param {{ place: string, percent: number } & React.ComponentProps<typeof Screen>} props
 */
export const QuestionScreen = ({ place, percent, action, children, ...screen }) => (
  <Screen
    {...screen}
    action={
      <>
        {action}
        <AppText
          variant="small"
          color="muted"
          maxScale={1.5}
          aria-live="polite"
          style={styles.place}
        >
          {place}
        </AppText>
      </>
    }
  >
    <ProgressBar label="Questions answered" percent={percent} style={styles.progress} />
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.md },
  progress: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
