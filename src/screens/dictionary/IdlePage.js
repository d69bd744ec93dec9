import Blocks from 'lucide-react-native/icons/blocks';
import Brush from 'lucide-react-native/icons/brush';
import { StyleSheet, View } from 'react-native';
import { RecentLookups } from '../../components/lookup/RecentLookups.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { SPACE } from '../../context/theme/theme.js';
import { SampleSearches } from './SampleSearches.js';

/**
 * Under a blank box: the ways to a kanji that cannot be typed, the recent lookups, and the ways
 * to search. `onDraw` is null while the pad is open, which offers both ways itself.
 * @param {{ onSearch: (text: string) => void, onDraw: (() => void) | null, onParts: () => void }} props
 */
export const IdlePage = ({ onSearch, onDraw, onParts }) => (
  <View style={styles.page}>
    {onDraw && (
      <ButtonRow>
        <Button kind="secondary" icon={Brush} label="Draw" onPress={onDraw} />
        <Button kind="secondary" icon={Blocks} label="Pick by parts" onPress={onParts} />
      </ButtonRow>
    )}
    <RecentLookups />
    <SampleSearches onSearch={onSearch} />
  </View>
);

const styles = StyleSheet.create({ page: { gap: SPACE.xl, paddingTop: SPACE.xs } });
