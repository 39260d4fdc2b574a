import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useAppNavigation } from '../../providers/useAppNavigation';

export function QuickLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ChipRow>
      <Chip
        grows
        label="Glossary"
        icon="alphabetical-variant"
        onPress={() => navigation.navigate('Glossary')}
      />
      <Chip
        grows
        label="Exam Skills"
        icon="pencil-outline"
        onPress={() => navigation.navigate('ExamSkills')}
      />
      <Chip
        grows
        label="Progress"
        icon="chart-bar"
        onPress={() => navigation.navigate('Progress')}
      />
    </ChipRow>
  );
}
