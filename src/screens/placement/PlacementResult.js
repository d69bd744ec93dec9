import sumBy from 'lodash/sumBy.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { startAt } from '../../context/placement/placementActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';
import { findingOf, levelOf, targetAfter } from '../../core/placement/findings.js';
import { countOf } from '../../core/text/wording.js';
import { Findings } from './Findings.js';

/** @param {React.ComponentProps<typeof Findings> & { title: string, onBack: () => void, onSaved: () => void }} props */
export function PlacementResult({ ladders, starts, onSaved, ...frame }) {
  const dispatch = useAppDispatch();
  const { targetLevel } = useSettings();
  const [isSaved, setSaved] = useState(false);
  // The guard has to be off before the screen is left.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  const skipped = sumBy(starts, (start) => findingOf(ladders, start).skippedLessons);
  const target = targetAfter(targetLevel, starts);
  return (
    <Screen
      {...frame}
      footer={
        <Button
          label="Start here"
          onPress={async () => setSaved(await dispatch(startAt(starts)))}
        />
      }
    >
      <Page>
        <Message
          title={
            skipped ? `You are ready for ${levelOf(starts)} lessons` : 'Start at the beginning'
          }
          text={target === targetLevel ? undefined : `Your target will move up to ${target}.`}
        />
        <Findings ladders={ladders} starts={starts} />
        {skipped > 0 && (
          <AppText variant="small" color="muted">
            This is an estimate. It skips {countOf(skipped, 'lesson')}, which stay open in Learn and
            add no flashcards. The reader counts their words as known. You can undo this in Learn.
          </AppText>
        )}
      </Page>
      <DiscardGuard isOn={!isSaved && skipped > 0} what="result" />
    </Screen>
  );
}
