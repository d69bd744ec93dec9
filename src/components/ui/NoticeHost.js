import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';

/** @param {{ message: { message: string } }} props */
function Notice({ message: { message } }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={[styles.frame, { marginTop: top }]}>
      <View role="alert" style={[styles.notice, { backgroundColor: colors.text }]}>
        <AppText color="background">{message}</AppText>
      </View>
    </View>
  );
}

/** Shows what `notify` is given. It lets taps through, so that it never blocks the Back button. */
export const NoticeHost = () => (
  <View style={styles.overlay}>
    <FlashMessage position="top" MessageComponent={Notice} />
  </View>
);

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  frame: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: SPACE.sm,
    pointerEvents: 'none',
  },
  notice: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderRadius: RADIUS.md },
});
