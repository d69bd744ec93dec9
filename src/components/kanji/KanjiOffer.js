import { StyleSheet } from 'react-native';
import { useKanjiIn } from '../../context/kanji/kanjiQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { AppText } from '../ui/AppText.js';
import { Panel } from '../ui/Panel.js';
import { KanjiRow } from './LinkRow.js';

/** @param {{ character: string, inPage?: boolean }} props */
function Offer({ character, inPage }) {
  const [kanji] = useKanjiIn(character) ?? [];
  if (kanji?.character !== character) return null;
  return (
    <Panel style={[styles.panel, !inPage && styles.margins]}>
      <AppText variant="caption" color="muted" bold>
        Kanji
      </AppText>
      <KanjiRow kanji={kanji} />
    </Panel>
  );
}

/**
 * Offers the page of a search that is one kanji.
 * @param {{ text: string, inPage?: boolean }} props A page has margins of its own.
 */
export const KanjiOffer = ({ text, inPage }) =>
  [...text.trim()].length === 1 && <Offer character={text.trim()} inPage={inPage} />;

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: SPACE.sm },
  margins: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
});
