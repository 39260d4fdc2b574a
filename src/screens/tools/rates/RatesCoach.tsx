import type { ReactElement } from 'react';
import type { CoachId, CoachSetup } from '../../../types/coachSetup';
import { CoachHeader } from '../CoachHeader';

export function RatesCoach({
  coach = 'moles',
}: {
  coach?: CoachId;
  setup?: CoachSetup;
}): ReactElement {
  return <CoachHeader coach={coach} />;
}
