import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../theme/metrics';

type Props = ViewProps & { gap?: SpacingName; isCentred?: boolean; fills?: boolean };

/** Lays its children out from top to bottom. With `fills`, it takes its parent's spare space. */
export function Stack({ gap, isCentred, fills, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && SPACING[gap] },
        isCentred && { alignItems: 'center' },
        fills && { flex: 1 },
        style,
      ]}
    />
  );
}
