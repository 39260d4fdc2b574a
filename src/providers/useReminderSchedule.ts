import { useEffect, useState } from 'react';
import { listReminderDates } from '../helpers/reminders/listReminderDates';
import { changeSettings } from '../store/settingsSlice';
import type { ReminderProblem } from '../types/reminders';
import { useServices } from './ServicesProvider';
import { useAppDispatch, useAppSelector } from './StoreProvider';
import { useForegroundEffect } from './useForegroundEffect';

type ReminderSchedule = {
  problem: ReminderProblem | undefined;
  setProblem(problem: ReminderProblem | undefined): void;
  refreshSchedule(): void;
};

/**
 * The only code that schedules or cancels reminders. It runs at launch, on return to the
 * foreground (which covers a new time zone), and when the settings or the completed dates change.
 */
export function useReminderSchedule(): ReminderSchedule {
  const { reminders, clock } = useServices();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings.reminderOn);
  const reminderTime = useAppSelector(state => state.settings.reminderTime);
  const completedDates = useAppSelector(state => state.progress.completedChallengeDates);
  const [problem, setProblem] = useState<ReminderProblem>();
  const [refreshCount, setRefreshCount] = useState(0);
  const refreshSchedule = (): void => setRefreshCount(count => count + 1);

  useForegroundEffect(refreshSchedule);
  useEffect(() => {
    let isSuperseded = false;

    async function updateSchedule(): Promise<void> {
      if (!isOn) {
        await reminders.cancelReminders();
      }
      const isPermitted = (await reminders.getPermissionStatus()) === 'granted';
      if (isSuperseded) {
        return;
      }
      if (isOn && !isPermitted) {
        setProblem('withdrawn');
        dispatch(changeSettings({ reminderOn: false }));
        return;
      }
      if (isOn) {
        await reminders.scheduleReminders(
          listReminderDates(clock.getCurrentTime(), reminderTime, completedDates),
        );
      }
      if (!isSuperseded) {
        // A message about permission stays for as long as permission is missing.
        setProblem(current => (isPermitted || current === 'updateFailed' ? undefined : current));
      }
    }

    updateSchedule().catch(() => {
      if (!isSuperseded) {
        setProblem('updateFailed');
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [reminders, clock, dispatch, isOn, reminderTime, completedDates, refreshCount]);

  return { problem, setProblem, refreshSchedule };
}
