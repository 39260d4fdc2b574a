import { describeDate } from '../../../src/helpers/dates/describeDate';
import { formatCountdown } from '../../../src/helpers/dates/formatCountdown';
import { getGreeting } from '../../../src/helpers/dates/getGreeting';
import {
  addCalendarDays,
  countCalendarDays,
  getLocalDate,
  getMsUntilMidnight,
} from '../../../src/helpers/dates/localDates';

it('gives the local date, not the UTC date, just after midnight in summer', () => {
  expect(getLocalDate(new Date('2027-06-14T23:30Z'))).toBe('2027-06-15');
});

it.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-11-01', -2, '2027-10-30'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
])('counts calendar dates: %s plus %i is %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  expect(countCalendarDays(date, expectedDate)).toBe(dayCount);
});

it.each([
  ['2027-01-11T09:41:08', '14:18:52'],
  ['2027-01-11T00:00:00', '24:00:00'],
  ['2027-01-11T23:59:59.900', '00:00:01'],
  ['2027-03-28T00:30', '22:30:00'],
  ['2027-10-31T00:30', '24:30:00'],
  ['2027-10-31T23:30', '00:30:00'],
])('counts down from %s to local midnight as %s', (time, expectedText) => {
  expect(formatCountdown(getMsUntilMidnight(new Date(time)))).toBe(expectedText);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-05', 'Tuesday'],
  ['2027-01-04', '4 Jan'],
  ['2026-12-31', '31 Dec 2026'],
  ['2027-01-12', '12 Jan'],
])('describes %s on Monday 2027-01-11 as %s', (date, expectedText) => {
  expect(describeDate(date, '2027-01-11')).toBe(expectedText);
});

it.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets the learner at %s with "%s"', (time, expectedGreeting) => {
  expect(getGreeting(new Date(`2027-01-11T${time}`))).toBe(expectedGreeting);
});
