import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

type Props = { stepNumber: number; title: string; children: ReactNode };

export function StepSection({ stepNumber, title, children }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Stack gap="md">
      <Row>
        <View aria-hidden style={[styles.badge, { backgroundColor: colours.primary }]}>
          <Text preset="secondaryLabel" colour="onPrimary">
            {stepNumber}
          </Text>
        </View>
        <Stack fills>
          <Text role="heading" aria-level={2} preset="label">
            {title}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
