import { StyleSheet, View } from 'react-native';
import { Badges } from '../../components/dictionary/Badges.js';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Choice } from '../../components/ui/Choice.js';
import { useKnownShare } from '../../context/news/newsQueries.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { sectionName } from '../../core/documents/document.js';
import { dateOf } from '../../core/news/article.js';
import { FURIGANA } from '../../core/settings.js';

/** @import { Article } from '../../core/news/article.js' */

const FURIGANA_NAMES = { on: 'Furigana', unlearnt: 'New words only', off: 'None' };

/** @param {Article} article */
function whereOrWhen({ source, document, section = 0, publishedAt }) {
  if (document) return document.sections.length > 1 && sectionName(document, section);
  return source !== 'practice' && dateOf({ publishedAt });
}

/** @param {{ article: Article }} props */
function Facts({ article }) {
  const { source, id, section } = article;
  const share = useKnownShare({ source, id, section });
  return (
    <AppText variant="small" color="muted" numberOfLines={2}>
      {[share && `About ${share}% known`, whereOrWhen(article)].filter(Boolean).join(' · ')}
    </AppText>
  );
}

/** @param {{ article: Article, onUnknownWords: () => void }} props */
export function ArticleHeader({ article, onUnknownWords }) {
  const dispatch = useAppDispatch();
  const { furigana } = useSettings();
  return (
    <View style={styles.header}>
      <Choice
        label="Furigana"
        options={FURIGANA}
        value={furigana}
        nameOf={(value) => FURIGANA_NAMES[value]}
        onChange={(value) => dispatch(changeSettings({ furigana: value }))}
      />
      <View style={styles.facts}>
        <Badges level={article.level} />
        <View style={styles.fill}>
          <AfterFirstPaint>
            <Facts article={article} />
          </AfterFirstPaint>
        </View>
        <Button kind="plain" label="Unknown words" onPress={onUnknownWords} style={styles.link} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, paddingTop: SPACE.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  link: { paddingHorizontal: 0 },
});
