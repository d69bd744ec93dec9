import { useIsFocused } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { exampleOf, spokenOfCard } from '../../core/review/cardContent.js';

const BUTTON = 120;

/** It speaks as it appears, and again at a tap. @param {import('../../context/review/reviewSlice.js').ShownCard} shown */
export function ListenFront(shown) {
  const { colors } = useTheme();
  const { say } = useSpeech();
  const sentence = shown.isHomophone ? exampleOf(shown)?.spoken : undefined;
  const play = async () => (await say(spokenOfCard(shown))) && sentence && say(sentence);

  // The next card is also drawn while another tab is in front.
  const isInFront = useIsFocused();
  const playByItself = useEffectEvent(play);
  useEffect(() => {
    if (isInFront) playByItself();
  }, [isInFront]);

  return (
    <>
      <Tappable
        aria-label="Play it again"
        onPress={play}
        style={[styles.button, { backgroundColor: colors.sunken, borderColor: colors.outline }]}
      >
        <Volume2 size={SPACE.xxxl} color={colors.primary} aria-hidden />
      </Tappable>
      {shown.isHomophone && (
        <AppText color="muted" centered>
          {sentence
            ? 'Other words sound the same, so its sentence follows.'
            : `Other words sound the same. This one is written ${shown.card.headword}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON,
    height: BUTTON,
    alignSelf: 'center',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: BUTTON / 2,
  },
});
