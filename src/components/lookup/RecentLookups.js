import { StyleSheet, View } from 'react-native';
import { clearLookups, useRecentLookups } from '../../context/lookup/recentLookups.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { itemId } from '../../core/item.js';
import { LinkRow } from '../kanji/LinkRow.js';
import { WordLine } from '../reading/WordLine.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Section } from '../ui/Section.js';

/** What was last opened from the Dictionary. */
export function RecentLookups() {
  const dispatch = useAppDispatch();
  const subjects = useRecentLookups(undefined);
  if (!subjects?.length) return null;
  return (
    <Section title="Recent lookups">
      {subjects.map((subject) => (
        <LinkRow key={itemId(subject)} item={subject}>
          <View style={styles.fill}>
            <WordLine word={subject} variant="inline" />
            <AppText variant="small" color="muted" numberOfLines={1}>
              {subject.meaning}
            </AppText>
          </View>
        </LinkRow>
      ))}
      <Button kind="plain" label="Clear recent lookups" onPress={() => dispatch(clearLookups())} />
    </Section>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
