import { StyleSheet, View } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { notify } from '../../context/host/notices.js';
import { undoPlacement } from '../../context/placement/placementActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { Findings } from './Findings.js';

/**
 * What the test is, or what it found last time.
 * @param {React.ComponentProps<typeof Findings> & { title: string, onBack: () => void, onBegin: () => void }} props
 */
export function PlacementIntro({ ladders, starts, onBegin, ...frame }) {
  const dispatch = useAppDispatch();
  async function undo() {
    if (await dispatch(undoPlacement())) notify('Undone. No lesson is skipped now.');
  }
  const isPlaced = starts.length > 0;
  return (
    <Screen
      {...frame}
      footer={<Button label={isPlaced ? 'Take it again' : 'Begin'} onPress={onBegin} />}
    >
      {isPlaced ? (
        <Page>
          <Message title="What your last test found" />
          <Findings ladders={ladders} starts={starts} />
          <Button kind="secondary" label="Undo, and skip no lessons" onPress={undo} />
        </Page>
      ) : (
        <Page>
          <View style={styles.greeting}>
            <Headword text="力試し" />
            <Message
              title="Start where it gets new"
              text="About five minutes of words, kanji and grammar. The questions follow your answers, so many will be too hard."
            />
          </View>
          <AppText centered>
            Choose “I don’t know” instead of guessing. Nothing changes until you accept the result.
          </AppText>
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: SPACE.lg } });
