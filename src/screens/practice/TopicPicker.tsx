import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TopicTile } from '../../components/TopicTile';
import { useContent } from '../../providers/ContentProvider';
import type { Topic, TopicId } from '../../types/course';

type Props = { topic: Topic; onChange(topicId: TopicId): void };

export function TopicPicker({ topic, onChange }: Props): ReactElement {
  const { topics } = useContent();
  const [isOpen, setIsOpen] = useState(false);

  function chooseTopic(topicId: TopicId): void {
    setIsOpen(false);
    onChange(topicId);
  }

  return (
    <Section title="Topic" isMinor>
      <ListCard>
        <ListRow
          title={topic.title}
          subtitle="Change topic"
          leading={<TopicTile topic={topic} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Choose a topic" onClose={() => setIsOpen(false)}>
          <ListCard>
            {topics.map(option => (
              <ChoiceRow
                key={option.id}
                role="radio"
                title={option.title}
                leading={<TopicTile topic={option} size={40} />}
                isChecked={option.id === topic.id}
                onPress={() => chooseTopic(option.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Section>
  );
}
