import Languages from 'lucide-react-native/icons/languages';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Screen } from '../../components/ui/Screen.js';
import { usePlace } from '../../context/reading/usePlace.js';
import { useReadAloud } from '../../context/reading/useReadAloud.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { sectionName } from '../../core/documents/document.js';
import { countOf } from '../../core/text/wording.js';
import { ArticleHeader } from './ArticleHeader.js';
import { BlockList } from './BlockList.js';
import { DeleteText } from './DeleteText.js';
import { EarlierText } from './EarlierText.js';
import { SpeakControls } from './SpeakControls.js';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {Parameters<typeof usePlace>[0]} props.article
 * @param {import('../../navigations/routes.js').StackProps<'Article'>['navigation']} props.navigation
 */
export function Reader({ title, article, navigation }) {
  const { largeText } = useTheme();
  const { source, id, section, document, questions } = article;
  const { start, blocks, showFrom, notePosition } = usePlace(article);
  const [isTranslated, setTranslated] = useState(false);
  const aloud = useReadAloud(blocks);

  function action() {
    if (source === 'feed') return null;
    if (source === 'practice') {
      const label = isTranslated ? 'Hide English' : 'Show English';
      const onPress = () => setTranslated(!isTranslated);
      if (largeText) return <IconButton icon={Languages} label={label} onPress={onPress} />;
      return <Button kind="plain" label={label} onPress={onPress} />;
    }
    if (document && document.sections.length > 1) {
      const onPress = () => navigation.navigate('Chapters', { id });
      return <IconButton icon={TableOfContents} label="Chapters" onPress={onPress} />;
    }
    return <DeleteText text={{ source, id }} onDeleted={navigation.goBack} />;
  }

  function whatFollows() {
    const next = (section ?? 0) + 1;
    if (document?.sections[next]) {
      const label = `Next: ${sectionName(document, next)}`;
      const onPress = () => navigation.setParams({ section: next });
      return <Button kind="secondary" label={label} onPress={onPress} />;
    }
    if (questions.length === 0) return undefined;
    const label = `Answer ${countOf(questions.length, 'question')}`;
    const onPress = () => navigation.navigate('Questions', { id });
    return <Button kind="secondary" label={label} onPress={onPress} />;
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      action={action()}
      footer={<SpeakControls aloud={aloud} />}
    >
      <BlockList
        key={start}
        blocks={blocks}
        aloud={aloud}
        isTranslated={isTranslated}
        onPosition={notePosition}
        header={
          <>
            <ArticleHeader
              article={article}
              onUnknownWords={() => navigation.navigate('UnknownWords', { source, id, section })}
            />
            {start > 0 && (
              <EarlierText
                start={start}
                onShowFrom={(position) => {
                  aloud.forget();
                  showFrom(position);
                }}
              />
            )}
          </>
        }
        footer={whatFollows()}
      />
    </Screen>
  );
}
