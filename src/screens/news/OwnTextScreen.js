import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { Screen } from '../../components/ui/Screen.js';
import { roomFor, TextLimit } from '../../components/ui/TextLimit.js';
import { keepOwnText } from '../../context/news/newsActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { JAPANESE_FONT, RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { LONGEST_TEXT } from '../../core/news/article.js';
import { checkOwnText } from '../../core/news/ownText.js';

/** @param {import('../../navigations/routes.js').StackProps<'OwnText'>} props */
export function OwnTextScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const { colors, dark, textZoom } = useTheme();
  const [text, setText] = useState('');
  const [fault, setFault] = useState(/** @type {string | undefined} */ (undefined));
  const [isSaving, setSaving] = useState(false);
  const [saved, setSaved] = useState(
    /** @type {import('../../core/news/article.js').ArticleKey | false} */ (false),
  );

  useEffect(() => {
    if (saved) navigation.replace('Article', saved);
  }, [navigation, saved]);

  async function save() {
    const checked = checkOwnText(text);
    setFault(checked.fault);
    if (checked.fault !== undefined) return;
    setSaving(true);
    setSaved(await dispatch(keepOwnText(checked)));
    setSaving(false);
  }
  const look = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: fault ? colors.vermilion : colors.outline,
    fontSize: TYPE.body.fontSize * textZoom,
  };
  return (
    <Screen
      title="Paste a text"
      onBack={navigation.goBack}
      footer={<Button label="Save and read" disabled={isSaving} onPress={save} />}
    >
      <View style={styles.form}>
        {fault ? (
          <AppText role="alert" variant="small" maxScale={1.5} color="vermilion">
            {fault}
          </AppText>
        ) : (
          <TextLimit text={text} limit={LONGEST_TEXT} />
        )}
        <TextInput
          aria-label="Japanese text"
          placeholder="Paste some Japanese here"
          placeholderTextColor={colors.muted}
          multiline
          autoFocus
          onChangeText={(typed) => {
            setText(typed);
            setFault(undefined);
          }}
          maxLength={roomFor(LONGEST_TEXT)}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, look]}
        />
      </View>
      <DiscardGuard isOn={!saved && text.trim() !== ''} what="text" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontFamily: JAPANESE_FONT,
    textAlignVertical: 'top',
  },
});
