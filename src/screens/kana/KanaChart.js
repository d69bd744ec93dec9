import { useDeferredValue } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Section } from '../../components/ui/Section.js';
import { kanaChart } from '../../core/kana/kanaChart.js';
import { KNOWN_AFTER } from '../../core/kana/kanaDrill.js';
import { KanaGrid } from './KanaGrid.js';

/** @param {Omit<React.ComponentProps<typeof KanaGrid>, 'rows'>} props */
export function KanaChart({ progress, onOpen }) {
  // The first group fills the screen, so the others can follow it.
  const groupsShown = useDeferredValue(Infinity, 1);
  return (
    <>
      {kanaChart(progress.script)
        .slice(0, groupsShown)
        .map(({ title, rows }) => (
          <Section key={title} title={title}>
            <KanaGrid rows={rows} progress={progress} onOpen={onOpen} />
          </Section>
        ))}
      <AppText variant="small" color="muted">
        Tap a kana to hear and write it. Its bar fills with {KNOWN_AFTER} right answers in a row,
        and a pen marks those that you have written.
      </AppText>
    </>
  );
}
