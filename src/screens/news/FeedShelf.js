import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Message } from '../../components/ui/Message.js';
import { useFeed } from '../../context/news/useFeed.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { Shelf } from './Shelf.js';

/** The news. A browser has no pull to refresh, and nor has a screen reader, so there is a button too. */
export function FeedShelf() {
  const { colors } = useTheme();
  const { isOffline, isUpdating, update } = useFeed();
  const online = isUpdating ? 'Updating…' : 'Levels are estimates.';
  return (
    <Shelf
      name="feed"
      refreshControl={
        <RefreshControl refreshing={isUpdating} onRefresh={update} tintColor={colors.muted} />
      }
      header={
        <View
          style={[styles.status, isOffline && [styles.banner, { backgroundColor: colors.sunken }]]}
        >
          {isOffline && <WifiOff size={20} color={colors.text} aria-hidden />}
          <AppText
            role="status"
            variant="small"
            color={isOffline ? 'text' : 'muted'}
            style={styles.words}
          >
            {isOffline ? 'You are offline. Saved articles still open.' : online}
          </AppText>
          <IconButton label="Update news" icon={RefreshCw} disabled={isUpdating} onPress={update} />
        </View>
      }
      empty={
        isUpdating ? undefined : (
          <Message
            title="No news yet"
            text="Update the news while you are online, or read a practice text."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  banner: { paddingLeft: SPACE.md, borderRadius: RADIUS.md },
  words: { flex: 1, paddingVertical: SPACE.xs },
});
