import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowLabel } from '../../components/RowLabel';
import { TopicTile } from '../../components/TopicTile';
import { listCourseSubtopics } from '../../helpers/course/courseSections';
import { COURSE_NAMES, TIER_NAMES } from '../../helpers/course/describeCourseLevel';
import { formatCount } from '../../helpers/text/formatCount';
import { useContent } from '../../providers/ContentProvider';
import { TOPIC_COLOURS } from '../../theme/colours';
import type { ClassQuiz } from '../../types/classCode';

/** Summarises the quiz that a class code encodes. */
export function ClassQuizCard({ quiz }: { quiz: ClassQuiz }): ReactElement {
  const topic = useContent().getTopic(quiz.topicId);
  const subtopics = listCourseSubtopics(topic, quiz.level);
  const titles = subtopics
    .filter(({ id }) => quiz.subtopicIds.includes(id))
    .map(({ title }) => title);
  return (
    <Card>
      <Row gap="md">
        <RowLabel
          title={topic.title}
          subtitle={titles.length === subtopics.length ? 'Whole topic' : titles.join(' · ')}
          leading={<TopicTile topic={topic} />}
        />
      </Row>
      <Row gap="xs" wraps>
        <Badge
          label={formatCount(quiz.questionIds.length, 'question')}
          colour={TOPIC_COLOURS[topic.id]}
        />
        <Badge label={COURSE_NAMES[quiz.level.course]} />
        <Badge label={TIER_NAMES[quiz.level.tier]} />
      </Row>
    </Card>
  );
}
