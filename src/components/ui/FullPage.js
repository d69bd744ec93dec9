import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { Notice } from './NoticeHost.js';
import { Page } from './Screen.js';

/**
 * The whole window, for what shows in place of the screens: the launch, and errors.
 * @param {{ children?: React.ReactNode }} props
 */
export function FullPage({ children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.window,
        { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <View style={styles.window}>
        <Page>
          <View style={styles.middle}>{children}</View>
        </Page>
        <Notice />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: (2 * COLUMN_WIDTH) / 3,
    alignSelf: 'center',
  },
});
