import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { isDeckEmpty } from '../../core/review/queue.js';

/**
 * One quiet row: the mock tests, with import before the first card, or revision for weak ones.
 * @param {Pick<import('../../navigations/routes.js').TabProps<'Home'>, 'navigation'> & { hasWeakCards: boolean }} props
 */
export function PracticeLinks({ navigation, hasWeakCards }) {
  const counts = useQueueCounts();
  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        icon={ClipboardCheck}
        label="Mock test"
        onPress={() => navigation.navigate('Tests')}
        style={styles.link}
      />
      {isDeckEmpty(counts) && (
        <Button
          kind="plain"
          icon={FileUp}
          label="Import from Anki"
          onPress={() => navigation.navigate('Import')}
          style={styles.link}
        />
      )}
      {hasWeakCards && (
        <Button
          kind="plain"
          icon={Repeat}
          label="Daily revision"
          onPress={() => navigation.navigate('Revision')}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -SPACE.sm },
  link: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.xs },
});
