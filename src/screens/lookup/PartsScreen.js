import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullDictionaryOnly } from '../../components/lookup/FullDictionaryOnly.js';
import { Screen } from '../../components/ui/Screen.js';
import { useParts } from '../../context/lookup/lookupQueries.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { pick } from '../../core/lookup/parts.js';
import { FoundKanji } from './FoundKanji.js';
import { PartShelves } from './PartShelves.js';

/** @import { Part } from '../../core/lookup/parts.js' */

/** @param {{ parts: Part[], onPick: (character: string) => void }} props */
function Picker({ parts, onPick }) {
  const { isShort } = useTheme();
  const [shapes, setShapes] = useState(/** @type {string[]} */ ([]));
  const chosen = useMemo(
    () => shapes.flatMap((shape) => parts.find((part) => part.shape === shape) ?? []),
    [parts, shapes],
  );
  const { kanji, possible } = useMemo(() => pick(parts, chosen), [parts, chosen]);

  /** @param {Part} part */
  function toggle({ shape }) {
    Keyboard.dismiss();
    setShapes(shapes.includes(shape) ? shapes.filter((one) => one !== shape) : [...shapes, shape]);
  }
  return (
    <View style={[styles.fill, isShort && styles.sideBySide]}>
      <FoundKanji chosen={chosen} kanji={kanji} onRemove={toggle} onPick={onPick} />
      <PartShelves parts={parts} chosen={chosen} possible={possible} onToggle={toggle} />
    </View>
  );
}

/** @param {{ onPick: (character: string) => void }} props */
function ReadPicker({ onPick }) {
  const parts = useParts(undefined);
  return parts && <Picker parts={parts} onPick={onPick} />;
}

/** @param {import('../../navigations/routes.js').StackProps<'Parts'>} props */
export const PartsScreen = ({ navigation }) => (
  <Screen title="Pick by parts" onBack={navigation.goBack}>
    <FullDictionaryOnly lacks="Finding a kanji by its parts">
      <ReadPicker
        onPick={(add) => navigation.popTo('Tabs', { screen: 'Dictionary', params: { add } })}
      />
    </FullDictionaryOnly>
  </Screen>
);

const styles = StyleSheet.create({ fill: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
