import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Flask } from '../../components/Flask';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { getLevelProgress } from '../../helpers/progress/xp';
import { formatCount } from '../../helpers/text/formatCount';
import { useAppSelector } from '../../providers/StoreProvider';
import { SPACING } from '../../theme/metrics';

function Statistic({ label, count }: { label: string; count: number }): ReactElement {
  const countText = formatCount(count);
  return (
    <View accessible role="group" aria-label={`${label}: ${countText}`}>
      <Text preset="heading" colour="accent">
        {countText}
      </Text>
      <Text preset="caption" colour="onHeroMuted">
        {label}
      </Text>
    </View>
  );
}

/** The level, XP and longest streak. The flask fills with the progress to the next level. */
export function RewardsCard(): ReactElement {
  const { isNarrow, isTextOversized } = useLayout();
  const { totalXp, longestStreak } = useAppSelector(state => state.progress);
  const { level, xpToNextLevel, fraction } = getLevelProgress(totalXp);
  return (
    <Card colour="hero">
      <Row>
        <Stack fills>
          <Text role="heading" aria-level={2} preset="subtitle" colour="onHero">
            {`Level ${level}`}
          </Text>
          <Text preset="secondary" colour="onHeroMuted">
            {`${xpToNextLevel} XP to level ${level + 1}`}
          </Text>
          <Row wraps gap="xl" style={styles.statistics}>
            <Statistic label="Total XP" count={totalXp} />
            <Statistic label="Longest streak" count={longestStreak} />
          </Row>
        </Stack>
        {!isTextOversized && <Flask fraction={fraction} height={isNarrow ? 68 : 102} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ statistics: { marginTop: SPACING.md } });
