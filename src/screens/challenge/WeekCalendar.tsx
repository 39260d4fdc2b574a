import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { listCalendarDays } from '../../helpers/challenge/listCalendarDays';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { CalendarCell } from './CalendarCell';

export function WeekCalendar(): ReactElement {
  const today = useCurrentDate();
  const completedDates = useAppSelector(state => state.progress.completedChallengeDates);
  return (
    <Row align="flex-start" style={styles.row}>
      {listCalendarDays(today, completedDates).map(day => (
        <CalendarCell key={day.date} {...day} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, marginHorizontal: -SPACING.xs } });
