import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { BalanceStatus } from '../../../types/chemistry';

const STATUS_TITLES: Record<BalanceStatus, string> = {
  unbalanced: 'Not balanced yet',
  notLowestTerms: 'Balanced, but not in lowest terms',
  balanced: 'Balanced',
};

type Props = { status: BalanceStatus; equationText: string };

export function BalancingFeedback({ status, equationText }: Props): ReactElement {
  const title = STATUS_TITLES[status];
  useAnnouncement(title);
  switch (status) {
    case 'unbalanced':
      return (
        <Callout
          tone="neutral"
          icon="scale-unbalanced"
          title={title}
          message="Change the numbers until every row matches."
        />
      );
    case 'notLowestTerms':
      return (
        <Callout
          tone="warning"
          title={title}
          message="Every row matches. Now divide all the numbers by the factor they share."
        />
      );
    case 'balanced':
      return (
        <Card colour="hero">
          <Row gap="xs">
            <Icon name="check-circle" colour="accent" size={20} />
            <Text preset="label" colour="accent">
              {title}
            </Text>
          </Row>
          <Text preset="equation" colour="onHero">
            {equationText}
          </Text>
          <Text preset="secondary" colour="onHeroMuted">
            Every row matches, with the smallest whole numbers.
          </Text>
        </Card>
      );
  }
}
