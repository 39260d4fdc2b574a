import { useMemo } from 'react';
import { listChecklistItems } from '../helpers/checklist/checklistItems';
import { selectCourseLevel } from '../store/selectors';
import type { ChecklistItem } from '../types/checklist';
import type { Topic } from '../types/course';
import { useAppSelector } from './StoreProvider';

/** The sections of `topic` in the learner's course, with their status. */
export function useChecklist(topic: Topic): ChecklistItem[] {
  const level = useAppSelector(selectCourseLevel);
  const recentResults = useAppSelector(state => state.mastery.recentResults);
  return useMemo(
    () => listChecklistItems(topic, level, recentResults),
    [topic, level, recentResults],
  );
}
