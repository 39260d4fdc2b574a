import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const BADGE_SIZE = 26;

type Props = Pick<ViewProps, 'onLayout'> & {
  stepNumber: number;
  title: string;
  children: ReactNode;
};

export function StepSection({ stepNumber, title, children, onLayout }: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const badgeSize = BADGE_SIZE * textScale * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Stack gap="md" onLayout={onLayout}>
      <Row>
        <View
          aria-hidden
          style={[
            styles.badge,
            { minWidth: badgeSize, minHeight: badgeSize, backgroundColor: colours.primary },
          ]}
        >
          <Text preset="secondaryLabel" colour="onPrimary">
            {stepNumber}
          </Text>
        </View>
        <Text role="heading" aria-level={2} preset="label" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  badge: {
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
