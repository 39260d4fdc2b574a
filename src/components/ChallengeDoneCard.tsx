import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getDetailSeparator } from '../helpers/text/joinDetails';
import { useTheme } from '../theme/theme';
import { Bubbles } from './Bubbles';
import { Card } from './Card';
import { Flask } from './Flask';
import { Stack } from './Stack';
import { Text } from './Text';
import { useCountUp } from './useCountUp';
import { useLayout } from './useLayout';

type Props = {
  streak: number;
  /** Undefined when the day's answers could not be read from storage. */
  result?: { score: number; questionCount: number; xpEarned: number };
  /** Plays the celebration, for the moment of completion. */
  isCelebrating: boolean;
};

function CountedXp({ xp }: { xp: number }): string {
  return `+${useCountUp(xp)}\u00A0XP`;
}

export function ChallengeDoneCard({ streak, result, isCelebrating }: Props): ReactElement {
  const { isPresenting } = useTheme();
  const separator = getDetailSeparator(useLayout().isTextOversized);
  return (
    <Card colour="hero" style={styles.card}>
      {!isPresenting && <Bubbles isRising={isCelebrating} />}
      <Flask fraction={1} height={124} />
      <Stack gap="xs" isCentred>
        <Text role="heading" preset="title" colour="onHero" align="center">
          {isPresenting ? 'Challenge complete' : `${streak} day streak`}
        </Text>
        {result && (
          <Text colour="onHeroMuted" align="center">
            {`${result.score} of ${result.questionCount} correct${isPresenting ? '' : separator}`}
            {!isPresenting && (
              <Text preset="label" colour="accent">
                {isCelebrating ? <CountedXp xp={result.xpEarned} /> : `+${result.xpEarned}\u00A0XP`}
              </Text>
            )}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 14, overflow: 'hidden' } });
