import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { WordClasses } from '../../components/conjugation/WordClasses.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';

/** @import { Sense } from '../../core/dictionary/entry.js' */

const SHOWN_AT_FIRST = 6;

/**
 * Numbered senses, with the word class wherever it changes.
 * @param {{ senses: Sense[], tagNames: Record<string, string> }} props
 */
export function SenseList({ senses, tagNames }) {
  const [isOpen, setOpen] = useState(false);
  // A button that hid a single sense would take more room than the sense.
  const shown =
    isOpen || senses.length <= SHOWN_AT_FIRST + 1 ? senses : senses.slice(0, SHOWN_AT_FIRST);

  /** @param {string[]} codes */
  const named = (codes) => codes.map((code) => tagNames[code]);
  /** @param {Sense} sense */
  const remarks = ({ tags, note, onlyFor }) =>
    [...named(tags), note, onlyFor.length && `only for ${onlyFor.join('、')}`]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      {shown.map((sense, index) => (
        <View key={index}>
          {sense.pos.length > 0 && !isEqual(sense.pos, shown[index - 1]?.pos) && (
            <WordClasses codes={sense.pos} tagNames={tagNames} />
          )}
          <View style={styles.sense}>
            {senses.length > 1 && <AppText color="muted">{index + 1}.</AppText>}
            <View style={styles.words}>
              <AppText>{sense.glosses.join('; ')}</AppText>
              {remarks(sense) ? (
                <AppText variant="small" color="muted">
                  {remarks(sense)}
                </AppText>
              ) : null}
            </View>
          </View>
        </View>
      ))}
      {shown.length < senses.length && (
        <Button
          kind="plain"
          label={`Show all ${senses.length} meanings`}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
