import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '../context/theme/theme.js';
import { useTheme } from '../context/theme/ThemeProvider.js';
import { AppText } from '../components/ui/AppText.js';
import { Tappable } from '../components/ui/Tappable.js';

const ICONS = {
  Home: House,
  Dictionary: Search,
  Learn: GraduationCap,
  Review: Layers,
  News: Newspaper,
};

/** "Dictionary" fits a small phone beside four other tabs up to here. */
const MAX_LABEL_SCALE = 1.25;

/** iOS has no role for a tab, so VoiceOver is told in words. @param {number} index @param {number} count */
const spokenPlace = (index, count) =>
  Platform.OS === 'ios' ? `tab, ${index + 1} of ${count}` : undefined;

/** @param {{ name: keyof typeof ICONS, focused: boolean }} props */
function Face({ name, focused }) {
  const { colors } = useTheme();
  const color = focused ? 'primary' : 'muted';
  const Icon = ICONS[name];
  return (
    <>
      <Icon color={colors[color]} size={24} aria-hidden />
      <AppText variant="caption" color={color} bold={focused} maxScale={MAX_LABEL_SCALE}>
        {name}
      </AppText>
    </>
  );
}

/** The bar is drawn again at every step of navigation, and after every search. */
const TabFace = memo(Face);

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { colors, textScale } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="navigation" style={[styles.bar, look]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const focused = index === state.index;
          function open() {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!focused) navigation.navigate(name, params);
          }
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={focused}
              aria-valuetext={spokenPlace(index, state.routes.length)}
              onPress={open}
              style={[
                styles.tab,
                textScale > 1 && styles.fitted,
                focused && { borderColor: colors.vermilion },
              ]}
            >
              <TabFace name={/** @type {keyof typeof ICONS} */ (name)} focused={focused} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    marginTop: -1,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACE.xs / 2,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  // Enlarged, the long label needs room from the short ones.
  fitted: { flexBasis: 'auto' },
});
