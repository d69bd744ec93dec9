import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../components/ui/List.js';
import { SPACE } from '../../context/theme/theme.js';
import { positionAt } from '../../core/reading/place.js';
import { plainText } from '../../core/text/markup.js';
import { BlockRow } from './BlockRow.js';

/** @import { Block } from '../../core/reading/blocks.js' */

/** What stays in sight above the sentence being spoken. */
const LEAD_IN = 96;
const UNMEASURED = { text: 0, whole: 0 };

/**
 * The rows of a text. It follows the voice, and tells which position is at the top of the screen.
 * @param {object} props
 * @param {Block[]} props.blocks
 * @param {ReturnType<typeof import('../../context/reading/useReadAloud.js').useReadAloud>} props.aloud
 * @param {boolean} props.isTranslated
 * @param {(position: number) => void} props.onPosition
 * @param {React.ReactElement} props.header
 * @param {React.ReactElement} [props.footer]
 */
export function BlockList({ blocks, aloud, isTranslated, onPosition, header, footer }) {
  const { sentence, isSpeaking } = aloud;
  const list = useRef(/** @type {import('react-native').FlatList<Block> | null} */ (null));
  const headerHeight = useRef(0);
  const [heights] = useState(() => /** @type {Map<number, typeof UNMEASURED>} */ (new Map()));
  const heightsOf = useCallback((/** @type {number} */ index) => heights.get(index), [heights]);
  const noteHeight = useCallback(
    /** @param {number} index @param {keyof typeof UNMEASURED} part @param {number} height */
    (index, part, height) => {
      // In a browser, the rows of a covered screen have none.
      if (height > 0) heights.set(index, { ...(heights.get(index) ?? UNMEASURED), [part]: height });
    },
    [heights],
  );

  useEffect(() => {
    if (!isSpeaking || !sentence) return;
    const { block, start } = sentence;
    const height = heights.get(block)?.text ?? 0;
    const depth = (height * start) / plainText(blocks[block].segments).length;
    list.current?.scrollToIndex({ index: block, viewOffset: LEAD_IN - depth });
  }, [blocks, heights, isSpeaking, sentence]);

  return (
    <List
      ref={list}
      data={blocks}
      renderItem={({ item, index }) => (
        <BlockRow
          block={item}
          index={index}
          onHeight={noteHeight}
          heightsOf={heightsOf}
          isTranslated={isTranslated}
          spoken={sentence?.block === index ? sentence : undefined}
          onLookUp={aloud.stop}
        />
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      onScroll={({ nativeEvent }) => {
        const depth = nativeEvent.contentOffset.y - headerHeight.current;
        onPosition(positionAt(blocks, depth, heightsOf));
      }}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      contentContainerStyle={styles.text}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
