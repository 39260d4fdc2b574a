import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { RichText } from '../../../components/RichText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  describeRateChange,
  type RateChange,
} from '../../../helpers/coaches/rates/describeRateChange';
import { BASELINE_CONDITIONS, formatConditions } from '../../../helpers/coaches/rates/rateFactors';

const INTRODUCTION = {
  title: 'Change one thing at a time',
  message:
    'Particles react only when they collide with at least the activation energy. Most collisions don’t have enough, so the particles bounce apart.',
  rule: `The baseline is ${formatConditions(BASELINE_CONDITIONS)}.`,
};

export function RateExplanation({ change }: { change?: RateChange }): ReactElement {
  const { title, message, rule } = change ? describeRateChange(change) : INTRODUCTION;
  useAnnouncement(change && message);
  return (
    <Callout tone="tip" title={title} message={message}>
      <RichText preset="secondary" colour="textMuted">
        {rule}
      </RichText>
    </Callout>
  );
}
