import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Flask } from '../../components/Flask';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChangeAnnouncement } from '../../components/useChangeAnnouncement';
import { useLayout } from '../../components/useLayout';
import { listCourseSections, listSpecRefs } from '../../helpers/course/courseSections';
import { useContent } from '../../providers/ContentProvider';
import type { CourseLevel } from '../../types/course';

export function MyCourseSummary({ level }: { level: CourseLevel }): ReactElement {
  const { topics } = useContent();
  const { isNarrow } = useLayout();
  const totalCount = listSpecRefs(topics.flatMap(topic => topic.subtopics)).length;
  const sectionCount = topics.flatMap(topic => listCourseSections(topic, level)).length;
  const coverage =
    sectionCount === totalCount
      ? `All ${totalCount} sections`
      : `${sectionCount} of ${totalCount} sections`;
  useChangeAnnouncement(coverage);
  return (
    <Card colour="hero">
      <Row gap="lg">
        <Stack fills gap="xs">
          <Text preset="captionLabel" colour="accent">
            Your exams cover
          </Text>
          <Text preset="subtitle" colour="onHero">
            {coverage}
          </Text>
          <Text preset="secondary" colour="onHeroMuted">
            Notes and questions match your course. Change it any time: nothing is deleted.
          </Text>
        </Stack>
        {!isNarrow && <Flask fraction={sectionCount / totalCount} height={88} />}
      </Row>
    </Card>
  );
}
