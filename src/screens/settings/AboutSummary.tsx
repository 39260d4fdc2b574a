import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Flask } from '../../components/Flask';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

const FACTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'school-outline',
    title: 'The course',
    text: 'Limewater follows AQA GCSE Chemistry (8462). AQA does not endorse it, and no question is copied from a past paper.',
  },
  {
    icon: 'pencil-outline',
    title: 'Who wrote it',
    text: 'The notes and questions were written by an AI model and have not been reviewed by a teacher. If something differs from your lessons, ask your teacher.',
  },
  {
    icon: 'lock-outline',
    title: 'Your privacy',
    text: 'Your progress stays on this device and nothing leaves it. There is no account and no backup, so deleting the app deletes your progress.',
  },
];

export function AboutSummary(): ReactElement {
  return (
    <Stack gap="lg">
      <Card colour="hero">
        <Row gap="lg">
          <Flask fraction={0.7} height={72} />
          <Stack fills gap="xs">
            <Text preset="subtitle" colour="onHero">
              Limewater
            </Text>
            <Text preset="secondary" colour="onHeroMuted">{`Version ${version}`}</Text>
          </Stack>
        </Row>
      </Card>
      <ListCard>
        {FACTS.map(({ icon, title, text }) => (
          <Stack key={title} gap="xs" style={styles.fact}>
            <Row>
              <Icon name={icon} colour="primary" size={20} />
              <Stack fills>
                <Text role="heading" aria-level={2} preset="label">
                  {title}
                </Text>
              </Stack>
            </Row>
            <Text colour="textMuted">{text}</Text>
          </Stack>
        ))}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { padding: SPACING.lg } });
