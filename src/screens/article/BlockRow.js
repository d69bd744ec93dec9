import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableText } from '../../components/reading/TappableText.js';
import { AppText } from '../../components/ui/AppText.js';
import { useFurigana } from '../../context/reading/readingQueries.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { plainText } from '../../core/text/markup.js';

/**
 * @param {object} props
 * @param {import('../../core/reading/blocks.js').Block} props.block
 * @param {number} props.index
 * @param {(index: number, part: 'text' | 'whole', height: number) => void} props.onHeight
 * @param {(index: number) => { text: number } | undefined} props.heightsOf
 * @param {boolean} props.isTranslated
 * @param {import('../../core/reading/ranges.js').Range} [props.spoken]
 * @param {() => void} props.onLookUp
 */
function Row({ block, index, onHeight, heightsOf, isTranslated, spoken, onLookUp }) {
  const { furigana } = useSettings();
  const bare = [{ text: plainText(block.segments) }];
  const { all = block.segments, unlearnt = bare, words } = useFurigana(block.segments) ?? {};
  // A row that scrolls back in is shorter until its furigana are read, which would move the page.
  const [minHeight] = useState(() => heightsOf(index)?.text);
  return (
    <View
      style={block.endsParagraph && styles.paragraphEnd}
      onLayout={({ nativeEvent }) => onHeight(index, 'whole', nativeEvent.layout.height)}
    >
      <View
        style={!words && { minHeight }}
        onLayout={({ nativeEvent }) => onHeight(index, 'text', nativeEvent.layout.height)}
      >
        <TappableText
          segments={all}
          shown={{ on: all, unlearnt, off: bare }[furigana]}
          variant={block.isTitle ? 'listWord' : 'sentence'}
          isSpaced
          words={words}
          highlight={spoken}
          onOpen={onLookUp}
        />
      </View>
      {isTranslated && block.translation ? (
        <AppText color="muted" style={styles.translation}>
          {block.translation}
        </AppText>
      ) : null}
    </View>
  );
}

export const BlockRow = memo(Row);

const styles = StyleSheet.create({
  paragraphEnd: { paddingBottom: SPACE.lg },
  translation: { paddingTop: SPACE.sm },
});
