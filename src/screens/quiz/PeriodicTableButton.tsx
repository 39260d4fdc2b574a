import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../providers/useAppNavigation';

export function PeriodicTableButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="periodic-table"
      label="Periodic table"
      colour="textMuted"
      onPress={() => navigation.navigate('PeriodicTable', { isExamMode: true })}
    />
  );
}
