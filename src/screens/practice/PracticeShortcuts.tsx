import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { ShortcutTile } from '../../components/ShortcutTile';
import { useLayout } from '../../components/useLayout';
import { useAppNavigation } from '../../providers/useAppNavigation';

const SHORTCUTS = [
  {
    route: 'WrittenQuestions',
    label: '6-mark questions',
    icon: 'pencil-outline',
    colour: 'violet',
  },
  { route: 'EnterClassCode', label: 'Enter a code', icon: 'key-outline', colour: 'teal' },
  {
    route: 'CreateClassCode',
    label: 'Set a class quiz',
    icon: 'human-male-board',
    colour: 'orange',
  },
] as const;

export function PracticeShortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const { isTextOversized } = useLayout();
  return (
    <Row wraps align="stretch">
      {SHORTCUTS.map(({ route, ...appearance }) => (
        <ShortcutTile
          key={route}
          {...appearance}
          minWidth={isTextOversized ? '45%' : '30%'}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Row>
  );
}
