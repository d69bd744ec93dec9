import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { List } from '../../components/ui/List.js';
import { Screen } from '../../components/ui/Screen.js';
import { useReadAloud } from '../../context/reading/useReadAloud.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { plainText } from '../../core/text/markup.js';
import { countOf } from '../../core/text/wording.js';
import { ArticleHeader } from './ArticleHeader.js';
import { BlockRow } from './BlockRow.js';
import { DeleteText } from './DeleteText.js';
import { SpeakControls } from './SpeakControls.js';

/** @import { Block } from '../../core/reading/blocks.js' */

/** What stays in sight above the sentence being spoken. */
const LEAD_IN = 96;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../core/news/article.js').Article} props.article
 * @param {() => void} props.onBack
 * @param {() => void} props.onQuestions
 */
export function Reader({ title, article, onBack, onQuestions }) {
  const { largeText } = useTheme();
  const { source, id, questions } = article;
  // The article is read again on each return to it, and its rows need not be drawn again for that.
  const [blocks] = useState(article.blocks);
  const [isTranslated, setTranslated] = useState(false);
  const aloud = useReadAloud(blocks);
  const { sentence, isSpeaking } = aloud;
  const list = useRef(/** @type {import('react-native').FlatList<Block> | null} */ (null));
  const [heights] = useState(() => new Map());

  useEffect(() => {
    if (!isSpeaking || !sentence) return;
    const { block, start } = sentence;
    const depth = ((heights.get(block) ?? 0) * start) / plainText(blocks[block].segments).length;
    list.current?.scrollToIndex({ index: block, viewOffset: LEAD_IN - depth });
  }, [blocks, heights, isSpeaking, sentence]);

  const translate = {
    label: isTranslated ? 'Hide English' : 'Show English',
    onPress: () => setTranslated(!isTranslated),
  };
  const actions = {
    feed: null,
    own: <DeleteText id={id} onDeleted={onBack} />,
    practice: largeText ? (
      <IconButton icon={Languages} {...translate} />
    ) : (
      <Button kind="plain" {...translate} />
    ),
  };
  return (
    <Screen
      title={title}
      onBack={onBack}
      action={actions[source]}
      footer={<SpeakControls aloud={aloud} />}
    >
      <List
        ref={list}
        data={blocks}
        renderItem={({ item, index }) => (
          <BlockRow
            block={item}
            index={index}
            heights={heights}
            isTranslated={isTranslated}
            spoken={sentence?.block === index ? sentence : undefined}
            onLookUp={aloud.stop}
          />
        )}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        contentContainerStyle={styles.text}
        ListHeaderComponent={<ArticleHeader article={article} />}
        ListFooterComponent={
          questions.length > 0 ? (
            <Button
              kind="secondary"
              label={`Answer ${countOf(questions.length, 'question')}`}
              onPress={onQuestions}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
