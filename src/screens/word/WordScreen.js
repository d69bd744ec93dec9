import { ItemScreen } from '../../components/deck/ItemScreen.js';
import { summarizeSense } from '../../core/dictionary/entry.js';
import { WordPage } from './WordPage.js';

/** @param {import('../../navigations/routes.js').StackProps<'Word'>} props */
export function WordScreen({ navigation, route: { params } }) {
  /** The sense that the search matched or a reader chose, if not the main one. @param {import('../../core/dictionary/entry.js').Word} word */
  function chosenSense({ senses }) {
    const sense = senses[params.sense ?? -1];
    return sense ? summarizeSense(sense) : null;
  }
  return (
    <ItemScreen
      title="Word"
      item={{ kind: 'word', key: String(params.id) }}
      onBack={navigation.goBack}
      extrasOf={({ word }) => ({ ...params.met, sense: chosenSense(word) })}
    >
      {({ word }) => <WordPage word={word} sense={chosenSense(word)} />}
    </ItemScreen>
  );
}
