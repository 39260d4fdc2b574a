import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useHasRoomForIcons } from './useHasRoomForIcons';

const LINKS = [
  { route: 'Glossary', label: 'Glossary', icon: 'alphabetical-variant' },
  { route: 'ExamSkills', label: 'Exam Skills', icon: 'pencil-outline' },
  { route: 'Progress', label: 'Progress', icon: 'chart-bar' },
] as const;

export function QuickLinks(): ReactElement {
  const navigation = useAppNavigation();
  const showsIcons = useHasRoomForIcons();
  return (
    <ChipRow>
      {LINKS.map(({ route, label, icon }) => (
        <Chip
          key={route}
          grows
          label={label}
          icon={showsIcons ? icon : undefined}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ChipRow>
  );
}
