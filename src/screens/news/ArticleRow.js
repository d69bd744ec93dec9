import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Badges } from '../../components/dictionary/Badges.js';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { dateOf } from '../../core/news/article.js';

/**
 * @param {object} props
 * @param {import('../../core/news/article.js').Listing} props.listing
 * @param {number} [props.share] The percentage of its words that are known.
 * @param {boolean} props.isNext
 * @param {() => void} props.onOpen
 */
export function ArticleRow({ listing, share, isNext, onOpen }) {
  const { colors } = useTheme();
  const { source, title, englishTitle, author, level, read, percentRead } = listing;
  const facts = [
    englishTitle ?? author ?? dateOf(listing),
    !read && percentRead && `${percentRead}%\u00A0read`,
    share && `${share}%\u00A0known`,
  ];
  return (
    <Tappable onPress={onOpen} style={[styles.row, { borderColor: colors.hairline }]}>
      <AppText variant="sentence" color={read ? 'muted' : 'text'}>
        {title}
      </AppText>
      <View style={styles.facts}>
        {source === 'feed' && <Badges level={level} />}
        <AppText variant="small" color="muted" style={styles.fill}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        {isNext && (
          <AppText variant="small" color="primary" bold maxScale={1.4}>
            Read next
          </AppText>
        )}
        {read && (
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
