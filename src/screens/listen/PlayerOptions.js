import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

const NAMES = /** @type {const} */ ([
  ['loops', 'Loop'],
  ['isSlow', 'Slow'],
  ['hidesText', 'Hide text'],
]);

/** Three across a small phone, "Hide text" fits up to here. */
const MAX_SCALE = 1.4;

/**
 * @typedef {Record<(typeof NAMES)[number][0], boolean>} Options
 * @param {{ options: Options, onChange: (options: Options) => void }} props
 */
export function PlayerOptions({ options, onChange }) {
  const { colors } = useTheme();
  const on = { backgroundColor: colors.primary, borderColor: colors.primary };
  const off = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={styles.row}>
      {NAMES.map(([option, name]) => (
        <Tappable
          key={option}
          role="switch"
          aria-checked={options[option]}
          onPress={() => onChange({ ...options, [option]: !options[option] })}
          style={[styles.option, options[option] ? on : off]}
        >
          <AppText
            variant="small"
            bold
            centered
            color={options[option] ? 'onPrimary' : 'text'}
            maxScale={MAX_SCALE}
          >
            {name}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  option: { flexGrow: 1, borderWidth: 1, borderRadius: RADIUS.md },
});
