import type { AttemptSource } from '../../types/attempts';
import type { Content } from '../../types/content';

export function getAttemptTitle(source: AttemptSource, getTopic: Content['getTopic']): string {
  switch (source.kind) {
    case 'topic':
      return getTopic(source.topicId).title;
    case 'selection':
      return source.title;
    case 'classCode':
      return `Class quiz ${source.code}`;
    case 'challenge':
      return 'Daily Challenge';
    case 'review':
      return 'Daily review';
    case 'retry':
      return 'Retry of wrong answers';
  }
}
