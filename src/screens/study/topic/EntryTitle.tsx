import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CourseBadges } from '../../../components/CourseBadges';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { CourseTags } from '../../../types/course';

export function EntryTitle({ title, tags }: { title: string; tags: CourseTags }): ReactElement {
  return (
    <Row gap="xs" wraps>
      <Text preset="label" style={styles.title}>
        {title}
      </Text>
      <CourseBadges tags={tags} />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
