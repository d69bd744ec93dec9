import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';

/** A shape starts large, and its key cannot grow far. */
const MAX_SHAPE_SCALE = 1.25;
/** Of a key with a name, at the usual size of text. */
export const NAMED_KEY_WIDTH = 80;

/**
 * A kanji or a part to tap, with its name below it if it is given one.
 * @param {{ shape: string, name?: string, isChosen?: boolean } & React.ComponentProps<typeof Tappable>} props
 */
export function ShapeKey({ shape, name, isChosen, style, ...rest }) {
  const { colors } = useTheme();
  const look = isChosen
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Tappable
      aria-label={name ? `${shape} ${name}` : shape}
      style={[styles.key, look, name !== undefined && styles.named, style]}
      {...rest}
    >
      <AppText
        variant={name === undefined ? 'longHeadword' : 'listWord'}
        color={isChosen ? 'onPrimary' : 'text'}
        maxScale={name === undefined ? 1 : MAX_SHAPE_SCALE}
        centered
      >
        {shape}
      </AppText>
      {name ? (
        <AppText variant="caption" color={isChosen ? 'onPrimary' : 'muted'} centered>
          {name}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: { borderWidth: 1, borderRadius: RADIUS.sm },
  named: { flexGrow: 1, justifyContent: 'flex-start', paddingBottom: SPACE.xs },
});
