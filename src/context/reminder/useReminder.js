import { useCallback, useEffect } from 'react';
import { useOnReturn } from '../host/useOnReturn.js';
import { useAppDispatch, useAppSelector } from '../store/storeHooks.js';
import { syncReminder } from './reminderActions.js';
import { onReminderTap } from './watchReminder.js';

/**
 * Sets the reminder at launch, when its settings change, and on each return, by when the time zone
 * or the permission may have changed.
 * @param {() => void} onTap
 */
export function useReminder(onTap) {
  const dispatch = useAppDispatch();
  const time = useAppSelector(
    ({ settings: { values } }) => values.reminderOn && values.reminderTime,
  );
  const sync = useCallback(() => void dispatch(syncReminder()), [dispatch]);
  useEffect(sync, [sync, time]);
  useOnReturn(sync);
  useEffect(() => onReminderTap(onTap), [onTap]);
}
