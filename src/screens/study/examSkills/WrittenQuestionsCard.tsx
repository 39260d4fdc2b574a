import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../providers/useAppNavigation';

export function WrittenQuestionsCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card colour="hero">
      <Stack gap="lg">
        <Stack gap="xs">
          <Text role="heading" aria-level={2} preset="subtitle" colour="onHero">
            Try a 6-mark question
          </Text>
          <Text colour="onHeroMuted">Write an answer, then mark it as an examiner would.</Text>
        </Stack>
        <Button
          label="Choose a question"
          variant="accent"
          icon="arrow-right"
          onPress={() => navigation.navigate('WrittenQuestions')}
        />
      </Stack>
    </Card>
  );
}
