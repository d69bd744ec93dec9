import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { SPACE } from '../../context/theme/theme.js';

/** About a screenful of characters. */
const PAGE = 150;

/**
 * Stands above a text that has reopened where it was left.
 * @param {{ start: number, onShowFrom: (position: number) => void }} props
 */
export const EarlierText = ({ start, onShowFrom }) => (
  <View style={styles.buttons}>
    <ButtonRow>
      <Button kind="secondary" label="From the start" onPress={() => onShowFrom(0)} />
      <Button
        kind="secondary"
        label="Earlier lines"
        repeats="earlier"
        onPress={() => onShowFrom(start - PAGE)}
      />
    </ButtonRow>
  </View>
);

const styles = StyleSheet.create({ buttons: { paddingBottom: SPACE.sm } });
