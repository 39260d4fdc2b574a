import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Stack } from './Stack';
import { useLayout } from './useLayout';

type Props = { first: ReactNode; second: ReactNode };

/** Side by side on a wide screen and stacked otherwise. The tree is the same, so rotation keeps state. */
export function TwoPanes({ first, second }: Props): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={isWide ? { flexDirection: 'row', gap: SPACING.xxxl } : { gap: SPACING.lg }}>
      <Stack gap="lg" fills={isWide}>
        {first}
      </Stack>
      <Stack gap="lg" fills={isWide}>
        {second}
      </Stack>
    </View>
  );
}
