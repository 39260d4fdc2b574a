import type { ReactElement, ReactNode } from 'react';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { Header } from '../../components/Header';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { CoachId } from '../../types/coachSetup';

export function CoachHeader({
  coach,
  action,
}: {
  coach: CoachId;
  action?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Header title={COACH_APPEARANCE[coach].title} action={action} onBack={navigation.goBack} />
  );
}
