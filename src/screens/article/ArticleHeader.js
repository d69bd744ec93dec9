import { StyleSheet, View } from 'react-native';
import { Badges } from '../../components/dictionary/Badges.js';
import { ListButton } from '../../components/lists/ListButton.js';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { findNewWords } from '../../context/lists/listQueries.js';
import { useStudiedShare } from '../../context/news/newsQueries.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { dateOf } from '../../core/news/article.js';
import { FURIGANA } from '../../core/settings.js';

const FURIGANA_NAMES = { on: 'Furigana', unlearnt: 'New words only', off: 'None' };

/** @param {{ article: import('../../core/news/article.js').Article }} props */
export function ArticleHeader({ article }) {
  const dispatch = useAppDispatch();
  const { furigana } = useSettings();
  const { source, id, level } = article;
  const share = useStudiedShare({ source, id });
  const facts = [
    source !== 'practice' && dateOf(article),
    share && `Words studied: about ${share}%`,
  ];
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
        <Badges level={level} />
        <AppText variant="small" color="muted" style={styles.fill}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <ListButton
          label="Save its new words as a list"
          suggestion="New words of a text"
          find={async () => ({ items: await dispatch(findNewWords({ source, id })) })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingVertical: SPACE.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
