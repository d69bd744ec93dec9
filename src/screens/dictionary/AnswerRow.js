import { StyleSheet } from 'react-native';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { SPACE } from '../../context/theme/theme.js';

/** @param {{ onPress: () => void, children: React.ReactNode }} props */
export const AnswerRow = (props) => <RuledRow style={styles.row} {...props} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
