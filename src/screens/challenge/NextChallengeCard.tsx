import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Countdown } from './Countdown';

export function NextChallengeCard(): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} preset="heading">
        Come back tomorrow
      </Text>
      <Row justify="space-between" wraps>
        <Text preset="secondary" colour="textMuted">
          Next challenge in
        </Text>
        <Countdown />
      </Row>
    </Card>
  );
}
