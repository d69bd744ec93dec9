import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';

/** Buttons that share a row, and wrap when the text is large. @param {{ children: React.ReactNode }} props */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => (
      <View style={styles.cell}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
