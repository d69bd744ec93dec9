import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Section } from '../ui/Section.js';
import { Tappable } from '../ui/Tappable.js';

/** @import { Meaning } from '../../core/reading/metWord.js' */

/** Few, since the other entries stand below them. */
const SHOWN_AT_FIRST = 2;

/** @param {{ meanings: Meaning[], onChoose: (meaning: Meaning) => void }} props */
export function OtherMeanings({ meanings, onChoose }) {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  if (meanings.length === 0) return null;
  const isShort = !isOpen && meanings.length > SHOWN_AT_FIRST + 1;
  return (
    <Section title="Or choose another meaning">
      <View>
        {meanings.slice(0, isShort ? SHOWN_AT_FIRST : undefined).map((meaning) => (
          <Tappable
            key={meaning.text}
            onPress={() => onChoose(meaning)}
            style={{ borderBottomWidth: 1, borderColor: colors.hairline }}
          >
            <AppText color="primary">{meaning.text}</AppText>
            {meaning.note && (
              <AppText variant="small" color="muted">
                {meaning.note}
              </AppText>
            )}
          </Tappable>
        ))}
        {isShort && (
          <Button
            kind="plain"
            label={`Show ${meanings.length - SHOWN_AT_FIRST} more meanings`}
            onPress={() => setOpen(true)}
          />
        )}
      </View>
    </Section>
  );
}
