import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { changeSettings } from '../store/settingsSlice';
import type { ReminderProblem } from '../types/reminders';
import { useServices } from './ServicesProvider';
import { useAppDispatch, useAppSelector } from './StoreProvider';
import { useReminderSchedule } from './useReminderSchedule';
import { useRequiredContext } from './useRequiredContext';

type ReminderControls = {
  /** Also true while the system asks for permission. */
  isOn: boolean;
  problem: ReminderProblem | undefined;
  switchReminder(isOn: boolean): void;
  /** Retries a failed update, or opens system settings when permission is missing. */
  resolveProblem(): void;
  dismissProblem(): void;
};

const ReminderContext = createContext<ReminderControls | undefined>(undefined);

export function ReminderProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings.reminderOn);
  const { problem, setProblem, refreshSchedule } = useReminderSchedule();
  const [isRequesting, setIsRequesting] = useState(false);

  async function enableReminder(): Promise<void> {
    setIsRequesting(true);
    const isPermitted = (await services.reminders.requestPermission()) === 'granted';
    setIsRequesting(false);
    setProblem(isPermitted ? undefined : 'denied');
    dispatch(changeSettings({ reminderOn: isPermitted }));
  }

  const controls: ReminderControls = {
    isOn: isOn || isRequesting,
    problem,
    switchReminder(shouldBeOn) {
      if (shouldBeOn) {
        void enableReminder();
      } else {
        dispatch(changeSettings({ reminderOn: false }));
      }
    },
    resolveProblem: () =>
      problem === 'updateFailed' ? refreshSchedule() : services.openSystemSettings(),
    dismissProblem: () => setProblem(undefined),
  };
  return <ReminderContext value={controls}>{children}</ReminderContext>;
}

export function useReminder(): ReminderControls {
  return useRequiredContext(ReminderContext, 'ReminderProvider');
}
