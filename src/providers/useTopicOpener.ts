import { useCallback } from 'react';
import type { TopicId } from '../types/course';
import { useAppNavigation } from './useAppNavigation';

/** Returns a stable function that opens `routeName` for a topic. */
export function useTopicOpener(routeName: 'Topic' | 'QuizSetup'): (topicId: TopicId) => void {
  const navigation = useAppNavigation();
  return useCallback(
    topicId => navigation.navigate(routeName, { topicId }),
    [navigation, routeName],
  );
}
