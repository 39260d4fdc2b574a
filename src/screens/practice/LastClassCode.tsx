import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../providers/useAppNavigation';

export function LastClassCode({ code }: { code: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title="Show last code"
        subtitle={code}
        leading={<IconTile icon="history" />}
        onPress={() => navigation.navigate('ClassCode', { code })}
      />
    </ListCard>
  );
}
