import type { ComponentProps, ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { useLayout } from '../../components/useLayout';

/** Gives up its width on a narrow screen, where a switch leaves little room for the text. */
export function SettingIcon(tileProps: ComponentProps<typeof IconTile>): ReactElement | null {
  const { isNarrow } = useLayout();
  return isNarrow ? null : <IconTile {...tileProps} />;
}
