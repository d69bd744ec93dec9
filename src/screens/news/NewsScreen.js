import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { Message } from '../../components/ui/Message.js';
import { Screen } from '../../components/ui/Screen.js';
import { hasFeed } from '../../context/news/useFeed.js';
import { SPACE } from '../../context/theme/theme.js';
import { FeedShelf } from './FeedShelf.js';
import { PracticeShelf } from './PracticeShelf.js';
import { Shelf } from './Shelf.js';

const SHELVES = { feed: 'Latest', practice: 'Practice', own: 'Your texts' };

/** @param {import('../../navigations/routes.js').TabProps<'News'>} props */
export function NewsScreen({ navigation, route: { params } }) {
  const shelves = /** @type {const} */ (['feed', 'practice', 'own']).slice(hasFeed() ? 0 : 1);
  const shelf = shelves.find((name) => name === params?.shelf) ?? shelves[0];
  return (
    <Screen
      title="News"
      footer={
        shelf === 'own' && (
          <Button
            icon={Plus}
            label="Read your own text"
            onPress={() => navigation.navigate('OwnText')}
          />
        )
      }
    >
      <View style={styles.shelves}>
        <Choice
          label="What to read"
          options={shelves}
          value={shelf}
          nameOf={(name) => SHELVES[name]}
          onChange={(name) => navigation.setParams({ shelf: name })}
        />
      </View>
      {shelf === 'feed' && <FeedShelf />}
      {shelf === 'practice' && (
        <PracticeShelf>
          {!hasFeed() && (
            <AppText variant="small" color="muted">
              This copy of the app gets no news. You can read these practice texts, or paste your
              own.
            </AppText>
          )}
        </PracticeShelf>
      )}
      {shelf === 'own' && (
        <Shelf
          source="own"
          empty={
            <Message
              title="Nothing of yours yet"
              text="Paste a message, an article or a chapter, and tap any word in it. It stays on this device."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
