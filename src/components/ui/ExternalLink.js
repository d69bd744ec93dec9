import { Linking, StyleSheet } from 'react-native';
import { reportError } from '../../context/host/errors.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

/** @param {{ label: string, url: string, variant?: 'small' | 'caption', style?: import('react-native').ViewProps['style'] }} props */
export function ExternalLink({ label, url, variant = 'small', style }) {
  const open = () => Linking.openURL(url).catch((error) => reportError(`open ${url}`, error));
  return (
    <Tappable role="link" onPress={open} style={[styles.link, style]}>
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
