import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { Tappable } from './Tappable.js';

const THUMB = 22;

/**
 * A switch. React Native's own is smaller than the app's touch target.
 * @param {{ label: string, isOn: boolean, onChange: (isOn: boolean) => void }} props
 */
export function Toggle({ label, isOn, onChange }) {
  const { colors } = useTheme();
  const track = isOn
    ? /** @type {const} */ ({
        alignItems: 'flex-end',
        backgroundColor: colors.primary,
        borderColor: colors.primary,
      })
    : { backgroundColor: colors.sunken, borderColor: colors.outline };
  return (
    <Tappable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, track]}>
        <View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.outline }]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * THUMB + 2 * SPACE.xs,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: THUMB,
  },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB },
});
