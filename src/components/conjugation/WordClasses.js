import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { SPACE } from '../../context/theme/theme.js';
import { pointOfClass } from '../../core/conjugation/classPoints.js';
import { grammarItem } from '../../core/grammar/point.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';

/**
 * A word's classes in plain words. One that the grammar explains is a link to it.
 * @param {object} props
 * @param {string[]} props.codes
 * @param {Record<string, string>} props.tagNames
 * @param {() => void} [props.onLeave] Called before a link is followed.
 */
export function WordClasses({ codes, tagNames, onLeave }) {
  const openItem = useOpenItem();
  return (
    <View style={styles.row}>
      {codes.map((code, at) => {
        const point = pointOfClass(code);
        const label = (
          <AppText key={code} variant="small" color="green" style={styles.wraps}>
            <AppText variant="small" color="green" style={point && styles.link}>
              {tagNames[code] ?? code}
            </AppText>
            {at < codes.length - 1 && ','}
          </AppText>
        );
        if (!point) return label;
        const open = () => {
          onLeave?.();
          openItem(grammarItem(point));
        };
        return (
          <Tappable key={code} role="link" onPress={open} style={[styles.wraps, styles.target]}>
            {label}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
  },
  wraps: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
  // The spare height of its touch target lies in the gaps above and below.
  target: { marginVertical: -SPACE.sm },
});
