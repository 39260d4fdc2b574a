import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { useAppNavigation } from '../../providers/useAppNavigation';
import type { CoachId } from '../../types/coachSetup';

export function CoachLink({ coach }: { coach: CoachId }): ReactElement {
  const navigation = useAppNavigation();
  const { title, icon, colour } = COACH_APPEARANCE[coach];
  return (
    <ChipRow>
      <Chip
        label={`Open the ${title}`}
        icon={icon}
        iconColour={colour}
        onPress={() => navigation.navigate('Coach', { coach })}
      />
    </ChipRow>
  );
}
