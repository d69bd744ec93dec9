import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Badges } from '../../components/dictionary/Badges.js';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { dateOf } from '../../core/news/article.js';

/** @param {{ listing: import('../../core/news/article.js').Listing, onOpen: () => void }} props */
export function ArticleRow({ listing, onOpen }) {
  const { colors } = useTheme();
  const { source, title, englishTitle, level } = listing;
  // A pasted text is opened as it is added, so the mark would say nothing.
  const isRead = listing.read && source !== 'own';
  return (
    <Tappable onPress={onOpen} style={[styles.row, { borderColor: colors.hairline }]}>
      <AppText variant="sentence" color={isRead ? 'muted' : 'text'}>
        {title}
      </AppText>
      <View style={styles.facts}>
        <Badges level={level} />
        <AppText variant="small" color="muted" style={styles.fill}>
          {englishTitle ?? dateOf(listing)}
        </AppText>
        {isRead && (
          <View style={styles.read}>
            <Check size={16} color={colors.green} aria-hidden />
            <AppText variant="small" color="green" maxScale={1.4}>
              Read
            </AppText>
          </View>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: SPACE.md, borderBottomWidth: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  read: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
