import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { findWeakestTopic } from '../../helpers/progress/findWeakestTopic';
import { describeMastery, getMasteryPct, MIN_ANSWER_COUNT } from '../../helpers/progress/mastery';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { TestTube } from './TestTube';
import { WeakestTopic } from './WeakestTopic';

export function MasteryCard(): ReactElement {
  const { colours } = useTheme();
  const { topics } = useContent();
  const masteryByTopic = useAppSelector(state => state.mastery.topics);
  const weakest = findWeakestTopic(topics, masteryByTopic);
  const chartDescription = topics
    .map(topic => `${topic.title}: ${describeMastery(masteryByTopic[topic.id])}`)
    .join('. ');
  return (
    <Card>
      <Text role="heading" aria-level={2} preset="heading">
        Mastery by topic
      </Text>
      <Row accessible role="img" aria-label={chartDescription} style={styles.rack}>
        {topics.map(topic => (
          <TestTube
            key={topic.id}
            topic={topic}
            masteryPct={getMasteryPct(masteryByTopic[topic.id])}
          />
        ))}
      </Row>
      <View style={[styles.separator, { backgroundColor: colours.border }]} />
      {weakest ? (
        <WeakestTopic {...weakest} />
      ) : (
        <Text preset="secondary" colour="textMuted">
          {`Each tube is a topic. After ${MIN_ANSWER_COUNT} questions, it fills to the percentage that you got right.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rack: { gap: 0, marginHorizontal: -SPACING.xs },
  separator: { height: 1, marginBottom: SPACING.xs },
});
