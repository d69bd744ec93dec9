import { StyleSheet } from 'react-native';
import { useKanjiIn } from '../../context/kanji/kanjiQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { KanjiRow } from './LinkRow.js';

/**
 * Offers the page of a search that is one kanji.
 * @param {{ text: string, inPage?: boolean }} props A page has margins of its own.
 */
export function KanjiOffer({ text, inPage }) {
  const typed = text.trim();
  const [kanji] = useKanjiIn([...typed].length === 1 ? typed : '') ?? [];
  if (!kanji || kanji.character !== typed) return null;
  return (
    <Panel style={[styles.panel, !inPage && styles.margins]}>
      <AppText variant="caption" color="muted" bold>
        Kanji
      </AppText>
      <KanjiRow kanji={kanji} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: SPACE.sm },
  margins: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
});
