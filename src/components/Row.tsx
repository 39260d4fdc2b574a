import type { ReactElement } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../theme/metrics';

type Props = ViewProps & {
  gap?: SpacingName;
  align?: FlexAlignType;
  justify?: 'center' | 'space-between' | 'flex-end';
  wraps?: boolean;
};

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', gap: SPACING[gap], alignItems: align, justifyContent: justify },
        wraps && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
