import { StyleSheet, View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';
import { SPACE } from '../../context/theme/theme.js';

/**
 * Under a lesson's page. The whole lesson is offered on its first page alone.
 * @param {{ subjects: import('../../core/subject.js').Subject[], position: number }} props
 */
export const KnownButtons = ({ subjects, position }) => (
  <View style={styles.row}>
    <KnownButton scope={[subjects[position]]} style={styles.button} />
    {position === 0 && (
      <KnownButton scope={subjects} label="I know this whole lesson" style={styles.button} />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACE.lg },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.xs },
});
