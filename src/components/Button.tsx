import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../theme/colours';
import { CONTROL_HEIGHT, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { TactilePressable } from './TactilePressable';
import { Text } from './Text';

type ButtonColours = Record<'face' | 'border' | 'edge' | 'text', ColourName>;

const VARIANTS = {
  primary: { face: 'primary', border: 'primary', edge: 'primaryEdge', text: 'onPrimary' },
  secondary: { face: 'surface', border: 'border', edge: 'border', text: 'text' },
  accent: { face: 'accent', border: 'accent', edge: 'accentEdge', text: 'onAccent' },
  danger: { face: 'error', border: 'error', edge: 'errorEdge', text: 'onPrimary' },
} satisfies Record<string, ButtonColours>;

const DISABLED_COLOURS: ButtonColours = {
  face: 'surfaceMuted',
  border: 'border',
  edge: 'border',
  text: 'textMuted',
};

type Props = {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows `icon` alone, and leaves `label` to screen readers. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Takes the spare width of its row. */
  fills?: boolean;
  onPress(): void;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isIconOnly,
  isDisabled,
  fills,
  onPress,
}: Props): ReactElement {
  const { colours, textScale } = useTheme();
  const { face, border, edge, text } = isDisabled ? DISABLED_COLOURS : VARIANTS[variant];
  return (
    <TactilePressable
      role="button"
      aria-label={isIconOnly ? label : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      faceColour={colours[face]}
      borderColour={colours[border]}
      edgeColour={colours[edge]}
      style={[fills && styles.fill, isIconOnly && styles.square]}
      faceStyle={[
        styles.face,
        (fills || isIconOnly) && styles.fullHeight,
        fills && styles.tightFace,
        isIconOnly && styles.iconFace,
      ]}
    >
      {!isIconOnly && (
        <Text preset="label" colour={text} align="center" style={styles.label}>
          {label}
        </Text>
      )}
      {icon && <Icon name={icon} colour={text} size={isIconOnly ? 26 : 20 * textScale} />}
    </TactilePressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  face: {
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  // Needs a definite width: React Native gives all the available height to a column that has a
  // growing child and takes its width from its content.
  fullHeight: { flexGrow: 1 },
  square: { width: CONTROL_HEIGHT },
  tightFace: { paddingHorizontal: SPACING.sm },
  iconFace: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
