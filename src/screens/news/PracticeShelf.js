import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { LEVELS } from '../../core/levels.js';
import { Shelf } from './Shelf.js';

/**
 * The bundled texts: those of the target level, then the harder ones, then the easier.
 * @param {{ children: React.ReactNode }} props
 */
export function PracticeShelf({ children }) {
  const { targetLevel } = useSettings();
  /** @param {import('../../core/news/article.js').Listing[]} listings */
  function targetFirst(listings) {
    const target = LEVELS.find((level) => level === targetLevel) ?? LEVELS[0];
    const first = listings.findIndex(({ level }) => level === target);
    return [...listings.slice(first), ...listings.slice(0, first)];
  }
  return (
    <Shelf
      source="practice"
      arrange={targetFirst}
      header={
        <View style={styles.notes}>
          {children}
          <AppText variant="small" color="muted">
            Practice texts are not news: a language model wrote them for learners.
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACE.xs, paddingVertical: SPACE.xs } });
