import type { ReactElement } from 'react';
import type { Topic } from '../types/course';
import { BelowFold } from './BelowFold';
import { ListCard } from './ListCard';
import { Section } from './Section';
import { TwoPanes } from './TwoPanes';

const PAPER_ONE_TOPIC_COUNT = 5;

type Props = { topics: Topic[]; renderTopic(topic: Topic): ReactElement };

/** `renderTopic` returns a row with a key. */
export function TopicsByPaper({ topics, renderTopic }: Props): ReactElement {
  function renderPaper(title: string, paperTopics: Topic[]): ReactElement {
    return (
      <Section title={title} isMinor>
        <ListCard>{paperTopics.map(renderTopic)}</ListCard>
      </Section>
    );
  }
  return (
    <TwoPanes
      first={renderPaper('Paper 1', topics.slice(0, PAPER_ONE_TOPIC_COUNT))}
      second={<BelowFold>{renderPaper('Paper 2', topics.slice(PAPER_ONE_TOPIC_COUNT))}</BelowFold>}
    />
  );
}
