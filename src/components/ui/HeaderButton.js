import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/** It shares one line with the title, on a small phone too. */
const MAX_SCALE = 1.25;

/** A word beside a screen's title, for what no icon would say. @param {{ label: string, onPress: () => void }} props */
export const HeaderButton = ({ label, onPress }) => (
  <Tappable onPress={onPress} style={styles.button}>
    <AppText bold centered color="primary" maxScale={MAX_SCALE}>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.md } });
