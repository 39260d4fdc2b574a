import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useLayout } from '../../components/useLayout';
import { useAppNavigation } from '../../providers/useAppNavigation';

const LINKS = [
  { route: 'Glossary', label: 'Glossary', icon: 'alphabetical-variant' },
  { route: 'ExamSkills', label: 'Exam Skills', icon: 'pencil-outline' },
  { route: 'Progress', label: 'Progress', icon: 'chart-bar' },
] as const;

/** Below this window width, at 100% text, the links fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 380;

export function QuickLinks(): ReactElement {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useLayout();
  const showsIcons = !isNarrow && width / fontScale >= MIN_WIDTH_FOR_ICONS;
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
