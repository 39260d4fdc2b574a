import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHALLENGE_QUESTION_COUNT } from '../helpers/challenge/drawChallenge';
import { calculateChallengeXp } from '../helpers/progress/xp';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { ChallengeStatus } from '../types/attempts';
import { Button } from './Button';
import { Card } from './Card';
import { Flask } from './Flask';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useDetailSeparator } from './useDetailSeparator';
import { useLayout } from './useLayout';

const WORDING: Record<ChallengeStatus, { status: string; action: string }> = {
  notStarted: { status: 'Not started', action: 'Start' },
  inProgress: { status: 'In progress', action: 'Continue' },
  done: { status: 'Done', action: 'See result' },
};

type Props = { status: ChallengeStatus; answerCount: number; onPress(): void };

export function ChallengeCard({ status, answerCount, onPress }: Props): ReactElement {
  const { isPresenting } = useTheme();
  const { isNarrow, isTextOversized } = useLayout();
  const separator = useDetailSeparator();
  const reward = isPresenting
    ? ''
    : `${separator}up\u00A0to\u00A0${calculateChallengeXp(CHALLENGE_QUESTION_COUNT)}\u00A0XP`;
  const detail = {
    notStarted: `${CHALLENGE_QUESTION_COUNT} questions${reward}`,
    inProgress: `${answerCount} of ${CHALLENGE_QUESTION_COUNT} answered`,
    done: 'A new one arrives at midnight',
  }[status];
  return (
    <Card colour="hero">
      <Row>
        <Stack fills>
          <Text preset="captionLabel" colour="accent">
            {WORDING[status].status}
          </Text>
          <Text
            role="heading"
            aria-level={2}
            preset={isNarrow ? 'heading' : 'subtitle'}
            colour="onHero"
          >
            Daily Challenge
          </Text>
          <Text preset="secondary" colour="onHeroMuted" style={styles.detail}>
            {detail}
          </Text>
          <View style={styles.action}>
            <Button
              label={WORDING[status].action}
              variant="accent"
              icon="arrow-right"
              onPress={onPress}
            />
          </View>
        </Stack>
        {!isTextOversized && (
          <Flask
            fraction={
              status === 'done' ? 1 : 0.25 + (0.75 * answerCount) / CHALLENGE_QUESTION_COUNT
            }
            height={isNarrow ? 84 : 118}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: 2, marginBottom: SPACING.md },
  action: { alignSelf: 'flex-start', minWidth: 132, maxWidth: '100%' },
});
