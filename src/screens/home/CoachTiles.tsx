import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { COACH_APPEARANCE } from '../../components/coachAppearance';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { coachIdSchema } from '../../types/coachSetup';

export function CoachTiles(): ReactElement {
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const { isNarrow } = useLayout();
  return (
    <Section title="Coaches">
      <Row wraps align="stretch">
        {coachIdSchema.options.map(coach => {
          const { shortName, title, icon, colour } = COACH_APPEARANCE[coach];
          return (
            <Pressable
              key={coach}
              role="button"
              aria-label={title}
              onPress={() => navigation.navigate('Coach', { coach })}
              style={({ pressed }) => [
                styles.tile,
                {
                  minWidth: isNarrow ? '45%' : '30%',
                  borderColor: colours.border,
                  backgroundColor: pressed ? colours.surfaceMuted : colours.surface,
                },
              ]}
            >
              <Icon name={icon} colour={colour} size={26} />
              <Text preset="secondaryLabel" align="center">
                {shortName}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
