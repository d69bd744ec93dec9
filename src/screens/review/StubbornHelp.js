import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FaceLines } from '../../components/deck/FaceLines.js';
import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Section } from '../../components/ui/Section.js';
import { notify } from '../../context/host/notices.js';
import { giveRest, REST_DAYS } from '../../context/review/reviewActions.js';
import { useLookAlike } from '../../context/review/reviewQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';

const STUBBORN_LAPSES = 4;
/** A card that has reached this interval has been learnt after all. */
const RECOVERED_DAYS = 8;

/** @import { Card } from '../../core/review/card.js' */

/** @param {Card} card */
export const isStubborn = ({ lapses, intervalDays }) =>
  lapses >= STUBBORN_LAPSES && intervalDays < RECOVERED_DAYS;

/** @param {{ card: Card }} props */
function Help({ card }) {
  const dispatch = useAppDispatch();
  /** @type {import('../../navigations/routes.js').TabProps<'Review'>['navigation']} */
  const navigation = useNavigation();
  const lookAlike = useLookAlike(card);
  async function rest() {
    if (await dispatch(giveRest(card))) notify(`That card rests for ${REST_DAYS} days.`);
  }
  return (
    <Section title={`You have missed this ${card.lapses} times`}>
      {lookAlike && <FaceLines card={lookAlike} remark="Mixed up with this?" />}
      <ButtonRow>
        <Button
          kind="secondary"
          label={card.note === null ? 'Add a note' : 'Edit the note'}
          onPress={() => navigation.navigate('Card', { kind: card.kind, item: card.key })}
        />
        <Button kind="secondary" label="Rest for a week" onPress={rest} />
      </ButtonRow>
    </Section>
  );
}

/** Above the back of a card that keeps being forgotten. It opens at a tap, so that the answer stays in view. @param {{ card: Card }} props */
export function StubbornHelp({ card }) {
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <Help card={card} />;
  return (
    <Button
      kind="plain"
      label="This one keeps slipping. Get help"
      onPress={() => setOpen(true)}
      style={styles.offer}
    />
  );
}

const styles = StyleSheet.create({ offer: { marginBottom: -SPACE.xl } });
