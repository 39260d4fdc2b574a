import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCurrentDate } from '../../providers/CurrentDateProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectStreak } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

/** The streak before today's challenge is done. */
export function StreakSummary(): ReactElement {
  const today = useCurrentDate();
  const streak = useAppSelector(state => selectStreak(state, today));
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon="fire" colour={streak > 0 ? 'streak' : 'textMuted'} />
      <Stack fills>
        <Text role="heading" aria-level={2} preset="heading">{`${streak} day streak`}</Text>
        <Text preset="secondary" colour="textMuted">
          {streak > 0 ? 'Finish today’s to keep it' : 'Finish today’s to start one'}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACING.sm } });
