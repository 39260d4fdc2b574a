import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSegment } from './ListSegment';

/** A card with a separator between each of its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListSegment>
      ))}
    </View>
  );
}
