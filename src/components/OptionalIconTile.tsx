import type { ComponentProps, ReactElement } from 'react';
import { IconTile } from './IconTile';
import { useLayout } from './useLayout';

/** An `IconTile` that is omitted on a narrow screen, for a row whose text needs the width. */
export function OptionalIconTile(tileProps: ComponentProps<typeof IconTile>): ReactElement | null {
  const { isNarrow } = useLayout();
  return isNarrow ? null : <IconTile {...tileProps} />;
}
