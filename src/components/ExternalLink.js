import { Linking, StyleSheet } from 'react-native';
import { notify } from '../context/notices.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/** @param {{ label: string, url: string, variant?: 'small' | 'caption' }} props */
export function ExternalLink({ label, url, variant = 'small' }) {
  const open = () => Linking.openURL(url).catch(() => notify(`Couldn’t open ${url}`));
  return (
    <Tappable role="link" onPress={open} style={styles.link}>
      <AppText variant={variant} color="primary" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
