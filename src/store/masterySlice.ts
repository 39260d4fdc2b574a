import { createSlice } from '@reduxjs/toolkit';
import { calculateScorePct } from '../helpers/progress/mastery';
import type { TopicId } from '../types/course';
import type { LearnerData, TopicMastery } from '../types/learnerData';
import { completeAttempt } from './events';

const RECENT_RESULT_COUNT = 5;

const initialState: LearnerData['mastery'] = { topics: {}, recentResults: {} };

function ensureTopicMastery(mastery: LearnerData['mastery'], topicId: TopicId): TopicMastery {
  return (mastery.topics[topicId] ??= { answered: 0, correct: 0, bestScorePct: null });
}

export const masterySlice = createSlice({
  name: 'mastery',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(completeAttempt, (mastery, { payload: { attempt, results } }) => {
      if (attempt.source.kind === 'retry') {
        return;
      }
      for (const { summary, isCorrect } of results) {
        const topicMastery = ensureTopicMastery(mastery, summary.topicId);
        topicMastery.answered += 1;
        topicMastery.correct += Number(isCorrect);
        const recentResults = mastery.recentResults[summary.specRef] ?? [];
        mastery.recentResults[summary.specRef] = [...recentResults, isCorrect].slice(
          -RECENT_RESULT_COUNT,
        );
      }
      if (attempt.source.kind === 'topic') {
        const topicMastery = ensureTopicMastery(mastery, attempt.source.topicId);
        const scorePct = calculateScorePct(attempt.score, attempt.answers.length);
        topicMastery.bestScorePct = Math.max(topicMastery.bestScorePct ?? 0, scorePct);
      }
    }),
});
