import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { shortMeaning } from '../../core/kanji/kanji.js';
import { Badges } from '../dictionary/Badges.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';

/** A row that leads on to another screen. @param {{ onPress: () => void, children: React.ReactNode }} props */
export function OnwardRow({ onPress, children }) {
  const { colors } = useTheme();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {children}
      <ChevronRight size={20} color={colors.outline} aria-hidden />
    </Tappable>
  );
}

/**
 * A row that opens a word or a kanji, if it has a page.
 * @param {{ item: import('../../core/item.js').Item | null, children: React.ReactNode }} props
 */
export function LinkRow({ item, children }) {
  const openItem = useOpenItem();
  if (!item) return <View style={styles.row}>{children}</View>;
  return <OnwardRow onPress={() => openItem(item)}>{children}</OnwardRow>;
}

/** @param {{ kanji: import('../../core/kanji/kanji.js').KanjiSummary }} props */
export const KanjiRow = ({ kanji }) => (
  <LinkRow item={{ kind: 'kanji', key: kanji.character }}>
    <AppText variant="longHeadword" maxScale={1.5}>
      {kanji.character}
    </AppText>
    <AppText style={styles.fill}>{shortMeaning(kanji)}</AppText>
    <Badges level={kanji.level} />
  </LinkRow>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
