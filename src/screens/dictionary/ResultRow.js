import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { romanize } from '../../core/text/romanize.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badges } from '../../components/dictionary/Badges.js';
import { Tappable } from '../../components/ui/Tappable.js';

/**
 * @param {object} props
 * @param {import('../../core/search/result.js').SearchResult} props.result
 * @param {boolean} props.showRomaji
 * @param {(result: import('../../core/search/result.js').SearchResult) => void} props.onOpen
 */
function Row({ result, showRomaji, onOpen }) {
  const { colors } = useTheme();
  const { headword, reading, meaning, pos, level, common, form, matchedAs } = result;
  const howMatched = [matchedAs && `also ${matchedAs}`, form && `conjugated: ${form}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Tappable onPress={() => onOpen(result)} style={[styles.row, { borderColor: colors.hairline }]}>
      <View style={styles.top}>
        <View style={styles.writing}>
          <AppText variant="listWord" style={styles.wraps}>
            {headword}
          </AppText>
          {reading !== headword && (
            <AppText variant="inline" color="muted" style={styles.wraps}>
              {reading}
            </AppText>
          )}
          {showRomaji && (
            <AppText variant="small" color="muted" style={styles.wraps}>
              {romanize(reading, { headword, senses: [{ pos }] })}
            </AppText>
          )}
        </View>
        <Badges level={level} common={common} />
      </View>
      <AppText>{meaning}</AppText>
      {howMatched ? (
        <AppText variant="small" color="vermilion">
          {howMatched}
        </AppText>
      ) : null}
    </Tappable>
  );
}

export const ResultRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  writing: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  wraps: { flexShrink: 1 },
});
