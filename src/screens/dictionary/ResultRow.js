import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { romanize } from '../../core/text/romanize.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badges } from '../../components/dictionary/Badges.js';
import { AnswerRow } from './AnswerRow.js';

/**
 * @param {object} props
 * @param {import('../../core/search/answer.js').Answer['results'][number]} props.result
 * @param {boolean} props.showRomaji
 * @param {(result: import('../../core/search/result.js').SearchResult) => void} props.onOpen
 */
function Row({ result, showRomaji, onOpen }) {
  const { headword, reading, meaning, pos, level, common, form, matchedAs, asTyped } = result;
  const howMatched = [
    asTyped !== headword && asTyped,
    matchedAs && `also ${matchedAs}`,
    form && `conjugated: ${form}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <AnswerRow onPress={() => onOpen(result)}>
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
    </AnswerRow>
  );
}

export const ResultRow = memo(Row);

const styles = StyleSheet.create({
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
