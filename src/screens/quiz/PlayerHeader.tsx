import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/metrics';
import type { ActiveAttempt } from '../../types/attempts';
import { PeriodicTableButton } from './PeriodicTableButton';

type Props = { attempt: ActiveAttempt; onLeave(): void };

export function PlayerHeader({
  attempt: { questionIds, questionIndex, answers },
  onLeave,
}: Props): ReactElement {
  const position = `Question ${questionIndex + 1} of ${questionIds.length}`;
  useAnnouncement(position);
  return (
    <Row style={styles.bar}>
      <IconButton icon="close" label="Leave" colour="textMuted" onPress={() => onLeave()} />
      <Stack fills>
        <ProgressBar fraction={answers.length / questionIds.length} label="Questions answered" />
      </Stack>
      <Text
        role="heading"
        aria-label={position}
        preset="secondaryLabel"
        colour="textMuted"
        style={styles.count}
      >
        {`${questionIndex + 1} / ${questionIds.length}`}
      </Text>
      <PeriodicTableButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.xs },
  count: { marginLeft: SPACING.xs },
});
