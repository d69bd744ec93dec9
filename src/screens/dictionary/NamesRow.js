import capitalize from 'lodash/capitalize.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { romanize } from '../../core/text/romanize.js';

/** @typedef {import('../../core/names/nameList.js').Name} Name */

/** @param {{ name: Name, showRomaji: boolean }} props */
const NameLine = ({ name: { text, uses }, showRomaji }) => (
  <View style={styles.name}>
    <AppText variant="listWord">{text}</AppText>
    <View style={styles.uses}>
      {uses.map(({ kind, readings }) => (
        <View key={kind} style={styles.use}>
          <AppText variant="small" color="muted">
            {capitalize(kind)}
          </AppText>
          <View style={styles.readings}>
            {readings.map((reading) => (
              <AppText key={reading} variant="inline">
                {reading}
                {showRomaji && (
                  <AppText variant="small" color="muted">
                    {` ${capitalize(romanize(reading))}`}
                  </AppText>
                )}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  </View>
);

/** A name has no page, so all that is known of it stands here. @param {{ names: Name[], showRomaji: boolean }} props */
function Row({ names, showRomaji }) {
  const { colors } = useTheme();
  const hasSeveral = names.some(({ uses }) => uses.some(({ readings }) => readings.length > 1));
  return (
    <View testID="names" style={[styles.row, { borderColor: colors.hairline }]}>
      <AppText variant="caption" color="green" bold>
        {names.length > 1 ? 'Names' : 'Name'}
      </AppText>
      {names.map((name) => (
        <NameLine key={name.text} name={name} showRomaji={showRomaji} />
      ))}
      {hasSeveral && (
        <AppText variant="small" color="muted">
          The likeliest reading is first. Ask to be sure.
        </AppText>
      )}
    </View>
  );
}

export const NamesRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
  },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  uses: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  readings: { flexShrink: 1 },
  use: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
