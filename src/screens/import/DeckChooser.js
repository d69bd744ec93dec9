import { useMemo, useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { countOf } from '../../core/text/wording.js';

/** @import { Match } from '../../core/import/matches.js' */

/** @param {Match} match */
export const deckOf = ({ note }) => note?.cards[0].deck ?? '';

/** @param {{ matches: Match[], onDone: (skipped: string[]) => void, onBack: () => void }} props */
export function DeckChooser({ matches, onDone, onBack }) {
  const [skipped, setSkipped] = useState(/** @type {string[]} */ ([]));
  const decks = useMemo(() => {
    const sizes = new Map();
    for (const deck of matches.map(deckOf)) sizes.set(deck, (sizes.get(deck) ?? 0) + 1);
    return [...sizes].sort(([a], [b]) => a.localeCompare(b));
  }, [matches]);
  return (
    <Screen
      title="Choose the decks"
      onBack={onBack}
      footer={
        <Button
          label="Continue"
          disabled={skipped.length === decks.length}
          onPress={() => onDone(skipped)}
        />
      }
    >
      <Page>
        <AppText color="muted">Each deck that you import becomes a list.</AppText>
        {decks.map(([deck, size]) => (
          <SettingRow key={deck} label={deck} hint={countOf(size, 'note')}>
            <Toggle
              label={deck}
              isOn={!skipped.includes(deck)}
              onChange={(isOn) =>
                setSkipped(isOn ? skipped.filter((other) => other !== deck) : [...skipped, deck])
              }
            />
          </SettingRow>
        ))}
      </Page>
    </Screen>
  );
}
