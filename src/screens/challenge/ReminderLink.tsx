import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../providers/StoreProvider';
import { useAppNavigation } from '../../providers/useAppNavigation';

export function ReminderLink(): ReactElement {
  const navigation = useAppNavigation();
  const { reminderOn, reminderTime } = useAppSelector(state => state.settings);
  return (
    <ListCard>
      <ListRow
        title="Daily reminder"
        subtitle={reminderOn ? `On, at ${reminderTime}` : 'Off. Set one in Settings'}
        leading={<IconTile icon="bell-outline" />}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListCard>
  );
}
