import fc from 'fast-check';
import { getLocalDate } from '../../../src/helpers/dates/localDates';
import { listReminderDates } from '../../../src/helpers/reminders/listReminderDates';

it.each(['2027-03-20', '2027-10-20'])(
  'keeps 18:00 local across the clock change after %s',
  date => {
    const times = listReminderDates(new Date(`${date}T09:00`), '18:00', []);

    expect(new Set(times.map(time => time.toTimeString().slice(0, 5)))).toEqual(new Set(['18:00']));
    expect(new Set(times.map(time => time.getUTCHours()))).toEqual(new Set([17, 18]));
  },
);

it.each([
  ['19:00', '07:30', '2027-01-12T07:30'],
  ['09:00', '18:00', '2027-01-11T18:00'],
  ['18:00', '18:00', '2027-01-12T18:00'],
])('set at %s for %s, first fires at %s', (currentTime, reminderTime, expectedTime) => {
  const [firstTime] = listReminderDates(new Date(`2027-01-11T${currentTime}`), reminderTime, []);

  expect(firstTime).toEqual(new Date(expectedTime));
});

it('skips every completed date, including one in the future', () => {
  const times = listReminderDates(new Date('2027-01-11T09:00'), '18:00', [
    '2027-01-11',
    '2027-01-13',
  ]);

  expect(times.slice(0, 2).map(getLocalDate)).toEqual(['2027-01-12', '2027-01-14']);
});

it('fires an hour later on the date whose clock change skips the reminder time', () => {
  const [firstTime] = listReminderDates(new Date('2027-03-27T12:00'), '01:30', []);

  expect(firstTime).toEqual(new Date('2027-03-28T02:30'));
});

it('schedules one future reminder on each of at least 30 dates', () => {
  const nowArbitrary = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(nowArbitrary, fc.constantFrom('00:00', '01:30', '23:59'), (now, reminderTime) => {
      const times = listReminderDates(now, reminderTime, []);

      expect(times.length).toBeGreaterThanOrEqual(30);
      expect(new Set(times.map(getLocalDate)).size).toBe(times.length);
      expect(times.filter(time => time <= now)).toEqual([]);
    }),
  );
});
