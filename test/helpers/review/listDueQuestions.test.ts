import { listDueQuestions } from '../../../src/helpers/review/listDueQuestions';
import { scheduleCard } from '../../../src/helpers/review/scheduleCard';

function listDueAfterMistakeAt(time) {
  const card = scheduleCard(undefined, false, new Date(time).getTime());
  return listDueQuestions([{ id: 'question' }], { question: card }, '2027-01-11');
}

it('brings back a mistake that was made with the clock a year ahead', () => {
  expect(listDueAfterMistakeAt('2028-01-11T09:00')).toEqual([{ id: 'question' }]);
});

it('does not bring back a mistake early after travel to the previous date', () => {
  expect(listDueAfterMistakeAt('2027-01-12T00:30')).toEqual([]);
});
