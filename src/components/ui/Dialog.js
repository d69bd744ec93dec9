import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { COLUMN_WIDTH, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Panel } from './Panel.js';
import { isSecondTap } from './secondTap.js';

const FADE_MS = 120;

/**
 * A question over the screen. Back, Escape and a tap outside all cancel.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {React.ReactNode} props.children They scroll.
 * @param {React.ReactNode} [props.answer] It stays in view, above Cancel.
 * @param {() => void} props.onClose
 */
export function Dialog({ isOpen, title, children, answer, onClose }) {
  const { colors } = useTheme();
  // Most are never opened, and a closed one takes time to set up.
  const [hasOpened, setOpened] = useState(false);
  if (isOpen && !hasOpened) setOpened(true);
  if (!hasOpened) return null;
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      avoidKeyboard
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      onBackdropPress={(/** @type {any} */ event = undefined) => isSecondTap(event) || onClose()}
      onBackButtonPress={onClose}
    >
      <Panel style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.words}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
        {answer}
        <Button kind="secondary" label="Cancel" onPress={onClose} />
      </Panel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: (2 * COLUMN_WIDTH) / 3,
    maxHeight: '90%',
    alignSelf: 'center',
  },
  words: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
