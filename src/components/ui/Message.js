import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from './AppText.js';

/**
 * An empty, waiting or failed state: what has happened, and below it what to do next.
 * @param {{ title: string, text?: string, children?: React.ReactNode }} props
 */
export function Message({ title, text, children }) {
  return (
    <View style={styles.message}>
      <View role="status" style={styles.words}>
        <AppText role="heading" aria-level={2} variant="heading" centered>
          {title}
        </AppText>
        {text ? (
          <AppText color="muted" centered>
            {text}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACE.lg, paddingTop: SPACE.lg },
  words: { gap: SPACE.sm },
});
