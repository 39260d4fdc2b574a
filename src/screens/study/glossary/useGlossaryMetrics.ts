import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '../../../components/Text';
import type { GlossaryMetrics } from '../../../helpers/glossary/layOutGlossary';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** Above the label font's mean, so that a row has a spare line sooner than a missing one. */
const CHARACTER_WIDTH_EM = 0.6;

/** The sizes of the glossary's rows for the current window and text size. */
export function useGlossaryMetrics(): GlossaryMetrics {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { heading, label, secondary } = useTheme().textPresets;
  return useMemo(() => {
    const scale = Math.min(fontScale, MAX_FONT_SCALE);
    const columnWidth = Math.min(width - left - right - 2 * SCREEN_MARGIN, MAX_COLUMN_WIDTH);
    const textWidth = columnWidth - 2 * SPACING.lg;
    return {
      headingHeight: Math.ceil(heading.lineHeight * scale) + SPACING.xl,
      baseRowHeight: Math.ceil(secondary.lineHeight * scale) + 2 * SPACING.md,
      lineHeight: Math.ceil(label.lineHeight * scale),
      charactersPerLine: Math.floor(textWidth / (label.fontSize * scale * CHARACTER_WIDTH_EM)),
    };
  }, [width, left, right, fontScale, heading, label, secondary]);
}
