import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Choice } from '../../components/ui/Choice.js';
import { Message } from '../../components/ui/Message.js';
import { Panel } from '../../components/ui/Panel.js';
import { Screen } from '../../components/ui/Screen.js';
import { useOpenFile } from '../../context/documents/useOpenFile.js';
import { hasFeed } from '../../context/news/useFeed.js';
import { SPACE } from '../../context/theme/theme.js';
import { LIMITS } from '../../core/documents/refusals.js';
import { FeedShelf } from './FeedShelf.js';
import { PracticeShelf } from './PracticeShelf.js';
import { Shelf } from './Shelf.js';

const SHELVES = { feed: 'Latest', practice: 'Practice', own: 'Your texts' };

/** @param {import('../../navigations/routes.js').TabProps<'News'>} props */
export function NewsScreen({ navigation, route: { params } }) {
  const shelves = /** @type {const} */ (['feed', 'practice', 'own']).slice(hasFeed() ? 0 : 1);
  const shelf = shelves.find((name) => name === params?.shelf) ?? shelves[0];
  const { choose, isOpening, problem } = useOpenFile(
    (key) => navigation.isFocused() && navigation.navigate('Article', key),
  );
  return (
    <Screen
      title="News"
      footer={
        shelf === 'own' && (
          <ButtonRow>
            <Button
              kind="secondary"
              label="Paste a text"
              onPress={() => navigation.navigate('OwnText')}
            />
            <Button
              label={isOpening ? 'Opening…' : 'Choose a file'}
              disabled={isOpening}
              onPress={choose}
            />
          </ButtonRow>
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
      {shelf === 'practice' && <PracticeShelf />}
      {shelf === 'own' && (
        <Shelf
          // A new list is at its top, where the refusal is.
          key={problem}
          name="own"
          header={
            problem ? (
              <Panel role="alert">
                <AppText color="vermilion">{problem}</AppText>
              </Panel>
            ) : undefined
          }
          empty={
            <Message
              title="Nothing of yours yet"
              text={`Choose an EPUB, a text file, a work from Aozora Bunko or subtitles, of up to ${LIMITS}. Or paste some Japanese. It stays on this device.`}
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
