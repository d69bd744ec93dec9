import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';

/** Any larger, and a long notice would not fit a small phone's page. */
const MAX_SCALE = 1.5;

const NoticeContext = createContext(/** @type {string | null} */ (null));

/** @param {{ message: { message: string }, onNotice: (text: string | null) => void }} props */
function HandOver({ message, onNotice }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.message);
    onNotice(message.message);
    return () => onNotice(null);
  }, [message, onNotice]);
  return null;
}

/**
 * Holds what `notify` is given for as long as it lasts, also across a change of screen. Only a screen
 * knows where its title and buttons are, so each draws the notice itself, with `Notice`.
 * @param {{ children: React.ReactNode }} props
 */
export function NoticeHost({ children }) {
  const [text, setText] = useState(/** @type {string | null} */ (null));
  const [MessageComponent] = useState(() => (/** @type {any} */ { message }) => (
    <HandOver message={message} onNotice={setText} />
  ));
  return (
    <NoticeContext value={text}>
      {children}
      <FlashMessage MessageComponent={MessageComponent} />
    </NoticeContext>
  );
}

/** The present notice, at the foot of its parent and never outside it. It lets taps through. */
export function Notice() {
  const { colors } = useTheme();
  const text = useContext(NoticeContext);
  if (text === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View role="alert" style={[styles.notice, { backgroundColor: colors.text }]}>
        <AppText color="background" maxScale={MAX_SCALE}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', padding: SPACE.sm, pointerEvents: 'none' },
  notice: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
  },
});
