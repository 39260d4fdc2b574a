import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bubbles } from '../../components/Bubbles';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { useCountUp } from '../../components/useCountUp';
import { calculateScorePct, getMasteryPct } from '../../helpers/progress/mastery';
import { getAttemptTitle } from '../../helpers/quiz/getAttemptTitle';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { useTheme } from '../../theme/theme';
import type { FinishedAttempt } from '../../types/attempts';
import { ScoreRing } from './ScoreRing';

const HEADLINES = [
  { minScorePct: 100, headline: 'Full marks' },
  { minScorePct: 80, headline: 'Strong work' },
  { minScorePct: 50, headline: 'Getting there' },
  { minScorePct: 0, headline: 'Keep practising' },
];

function XpStat({ xpEarned }: { xpEarned: number }): ReactElement {
  return (
    <StatCard
      value={`+${useCountUp(xpEarned)}`}
      label="XP earned"
      icon="star-four-points"
      iconColour="star"
    />
  );
}

export function QuizSummary({ attempt }: { attempt: FinishedAttempt }): ReactElement {
  const { source, score, answers, xpEarned, isNewBest } = attempt;
  const { getTopic } = useContent();
  const { isPresenting } = useTheme();
  const mastery = useAppSelector(state =>
    'topicId' in source ? state.mastery.topics[source.topicId] : undefined,
  );
  const masteryPct = getMasteryPct(mastery);
  const scorePct = calculateScorePct(score, answers.length);
  return (
    <>
      <Stack gap="lg" isCentred style={styles.headline}>
        {scorePct === 100 && !isPresenting && <Bubbles isRising />}
        <ScoreRing score={score} questionCount={answers.length} />
        <Stack gap="xs">
          <Text role="heading" preset="title" align="center">
            {HEADLINES.find(({ minScorePct }) => scorePct >= minScorePct)?.headline}
          </Text>
          <Text colour="textMuted" align="center">
            {getAttemptTitle(source, getTopic)}
          </Text>
        </Stack>
      </Stack>
      <Row wraps align="stretch">
        {!isPresenting && <XpStat xpEarned={xpEarned} />}
        {masteryPct !== undefined && (
          <StatCard
            value={`${masteryPct}%`}
            label="Mastery"
            icon="test-tube"
            iconColour="success"
          />
        )}
        {source.kind === 'topic' && (
          <StatCard
            value={`${mastery?.bestScorePct ?? scorePct}%`}
            label={isNewBest ? 'New best' : 'Best score'}
            icon="trophy"
            iconColour={isNewBest ? 'star' : 'textMuted'}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ headline: { overflow: 'hidden' } });
