import { listCalendarDays } from '../../../src/helpers/challenge/listCalendarDays';

it('lists seven distinct dates across a clock change', () => {
  expect(listCalendarDays('2027-03-29', []).map(day => day.date)).toEqual(
    [23, 24, 25, 26, 27, 28, 29].map(dayOfMonth => `2027-03-${dayOfMonth}`),
  );
});

it('marks today and the completed dates of the last week', () => {
  const days = listCalendarDays('2027-01-11', ['2027-01-04', '2027-01-05', '2027-01-11']);

  expect(days.filter(day => day.isCompleted || day.isToday)).toEqual([
    { date: '2027-01-05', isToday: false, isCompleted: true },
    { date: '2027-01-11', isToday: true, isCompleted: true },
  ]);
});
