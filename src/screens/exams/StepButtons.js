import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { useKeys } from '../../context/host/useKeys.js';
import { SPACE } from '../../context/theme/theme.js';

/**
 * The way through an exam's questions, which the arrow keys also take.
 * @param {object} props
 * @param {string} props.label Of the main button.
 * @param {() => void} props.onNext
 * @param {() => void} [props.onPrevious]
 * @param {() => void} [props.onOverview]
 */
export function StepButtons({ label, onNext, onPrevious, onOverview }) {
  useKeys({ ArrowRight: onNext, ArrowLeft: () => onPrevious?.() });
  return (
    <View style={styles.row}>
      <IconButton
        label="Previous question"
        icon={ChevronLeft}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      {onOverview && <IconButton label="All questions" icon={LayoutGrid} onPress={onOverview} />}
      <Button label={label} onPress={onNext} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  main: { flex: 1, paddingHorizontal: SPACE.sm },
});
