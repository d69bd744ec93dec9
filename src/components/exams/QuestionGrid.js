import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';

const LOOKS = /** @type {const} */ ({
  'not answered': { Icon: null, color: 'outline' },
  answered: { Icon: null, color: 'primary' },
  flagged: { Icon: Flag, color: 'amber' },
  right: { Icon: Check, color: 'green' },
  wrong: { Icon: X, color: 'vermilion' },
});

/**
 * A numbered cell for each question, which opens it.
 * @param {{ states: (keyof typeof LOOKS)[], onOpen: (position: number) => void }} props
 */
export function QuestionGrid({ states, onOpen }) {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {states.map((state, position) => {
        const { Icon, color } = LOOKS[state];
        const isFilled = state === 'answered';
        const backgroundColor = isFilled ? colors.primary : colors.surface;
        return (
          <Tappable
            key={position}
            aria-label={`Question ${position + 1}, ${state}`}
            onPress={() => onOpen(position)}
            style={[styles.cell, { backgroundColor, borderColor: colors[color] }]}
          >
            <AppText variant="small" bold maxScale={1.4} color={isFilled ? 'onPrimary' : 'text'}>
              {position + 1}
            </AppText>
            {Icon && <Icon size={14} color={colors[color]} strokeWidth={3} aria-hidden />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  cell: { alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.md },
});
