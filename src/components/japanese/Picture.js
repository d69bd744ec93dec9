import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LIGHT, RADIUS, SPACE } from '../../context/theme/theme.js';

/**
 * An OpenMoji picture. Its black outlines need light paper behind them in either theme.
 * @param {{ svg: string, label: string, size?: number }} props
 */
export const Picture = ({ svg, label, size = 64 }) => (
  <View accessible role="img" aria-label={label} style={styles.paper}>
    <SvgXml xml={svg} width={size} height={size} />
  </View>
);

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: LIGHT.colors.surface,
  },
});
