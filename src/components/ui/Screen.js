import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { Notice } from './NoticeHost.js';

/** A pinned title that grew to 200% would leave a small phone little room for the page. */
const MAX_TITLE_SCALE = 1.5;
/** On a phone's side the footer stands beside the page, which needs all the height. */
const ASIDE_WIDTH = 288;

/** In a browser the page itself ends at the keyboard. There this view would only measure the page. */
const AboveKeyboard = Platform.OS === 'web' ? View : KeyboardAvoidingView;

const NoticeWhileInFront = () => useIsFocused() && <Notice />;

/**
 * A screen's frame: title, body and pinned footer, inside the safe area and the column, and above the
 * keyboard. Neither system makes room for that: Android's `adjustResize` is off in an edge-to-edge app.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} [props.onBack] Given by the screens that cover the tab bar.
 * @param {React.ReactNode} [props.action] Stands at the end of the title.
 * @param {React.ReactNode} [props.footer]
 * @param {React.ReactNode} [props.children]
 */
export function Screen({ title, onBack, action, footer, children }) {
  const { colors, isShort } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };
  return (
    <View role="main" style={[styles.fill, frame]}>
      <AboveKeyboard
        testID="screen"
        behavior="padding"
        style={[styles.column, isShort && footer ? styles.wide : null]}
      >
        <View style={styles.header}>
          {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            maxScale={MAX_TITLE_SCALE}
            style={[styles.fill, !onBack && styles.tabTitle]}
          >
            {title}
          </AppText>
          {action}
        </View>
        <View style={[styles.fill, isShort && styles.sideBySide]}>
          <View style={styles.fill}>
            {children}
            <NoticeWhileInFront />
          </View>
          {footer && (
            <View
              style={[styles.footer, { borderColor: colors.hairline }, isShort && styles.aside]}
            >
              {footer}
            </View>
          )}
        </View>
      </AboveKeyboard>
    </View>
  );
}

/**
 * A screen's scrolling body. It takes focus so that a keyboard can scroll it.
 * @param {import('react-native').ScrollViewProps & React.RefAttributes<React.ComponentRef<typeof ScrollView>>} props
 */
export const Page = (props) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.page}
    {...props}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { maxWidth: COLUMN_WIDTH + ASIDE_WIDTH },
  sideBySide: { flexDirection: 'row' },
  aside: { width: ASIDE_WIDTH, justifyContent: 'flex-end', paddingLeft: 0, borderTopWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + SPACE.sm,
    padding: SPACE.xs,
  },
  tabTitle: { paddingLeft: SPACE.md },
  page: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
  },
});
