import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../context/theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';

/** @import { Sense } from '../core/entry.js' */

/**
 * Numbered senses, with the word class wherever it changes.
 * @param {{ senses: Sense[], tagNames: Record<string, string>, shownAtFirst: number }} props
 */
export function SenseList({ senses, tagNames, shownAtFirst }) {
  const [isOpen, setOpen] = useState(false);
  // A button that hid a single sense would take more room than the sense.
  const shown =
    isOpen || senses.length <= shownAtFirst + 1 ? senses : senses.slice(0, shownAtFirst);

  /** @param {string[]} codes */
  const named = (codes) => codes.map((code) => tagNames[code] ?? code);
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
            <AppText variant="small" color="green">
              {named(sense.pos).join(', ')}
            </AppText>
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
