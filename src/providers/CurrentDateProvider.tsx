import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { getLocalDate, getMsUntilMidnight } from '../helpers/dates/localDates';
import type { LocalDate } from '../types/dates';
import { useServices } from './ServicesProvider';
import { useForegroundEffect } from './useForegroundEffect';
import { useRequiredContext } from './useRequiredContext';

const CurrentDateContext = createContext<LocalDate | undefined>(undefined);

/** Refreshes the local date at midnight and on return to the foreground. */
export function CurrentDateProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  // Holds the time, not the date, so that every refresh sets a new timer even on the same date.
  const [refreshTime, setRefreshTime] = useState(() => clock.getCurrentTime());

  useForegroundEffect(() => setRefreshTime(clock.getCurrentTime()));
  useEffect(() => {
    const timer = setTimeout(
      () => setRefreshTime(clock.getCurrentTime()),
      getMsUntilMidnight(refreshTime),
    );
    return () => clearTimeout(timer);
  }, [clock, refreshTime]);

  return <CurrentDateContext value={getLocalDate(refreshTime)}>{children}</CurrentDateContext>;
}

export function useCurrentDate(): LocalDate {
  return useRequiredContext(CurrentDateContext, 'CurrentDateProvider');
}
