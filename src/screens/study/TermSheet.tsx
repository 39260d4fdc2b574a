import type { ReactElement } from 'react';
import { CourseBadges } from '../../components/CourseBadges';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { TopicTile } from '../../components/TopicTile';
import { useContent } from '../../providers/ContentProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { GlossaryTerm } from '../../types/notes';

type Props = { term: GlossaryTerm; linksToTopic?: boolean; onClose(): void };

export function TermSheet({ term, linksToTopic, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const topic = useContent().getTopic(term.topicId);

  function openTopic(): void {
    onClose();
    navigation.navigate('Topic', { topicId: topic.id });
  }

  return (
    <Sheet title={term.term} onClose={onClose}>
      <RichText preset="note">{term.definition}</RichText>
      {(term.tier !== 'both' || term.course !== 'both') && (
        <Row gap="xs" wraps>
          <CourseBadges tags={term} />
        </Row>
      )}
      {linksToTopic && (
        <ListCard>
          <ListRow
            title={topic.title}
            subtitle="Open the topic"
            leading={<TopicTile topic={topic} size={44} />}
            onPress={openTopic}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
