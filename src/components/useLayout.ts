import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const MIN_TWO_PANE_WIDTH = 960;
const MIN_PRESENTED_TWO_PANE_WIDTH = 700;
const MAX_TWO_PANE_WIDTH = 1160;
const MIN_ROOMY_WIDTH = 350;
const MIN_DECORATED_ROW_WIDTH = 260;

type Layout = {
  /** Whether there is room for two panes side by side. */
  isWide: boolean;
  /** A small phone, or large text: controls that usually share a row need to stack or shrink. */
  isNarrow: boolean;
  /** The text is so large for the window that a row must omit its icons to fit a long word. */
  isTextOversized: boolean;
  /** Centres content within the screen margins. */
  columnStyle: ViewStyle;
};

/** `hasTwoPanes` widens the column for a screen that lays itself out with `TwoPanes`. */
export function useLayout(hasTwoPanes = false): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const { isPresenting, textScale } = useTheme();
  const isWide =
    width > height && width >= (isPresenting ? MIN_PRESENTED_TWO_PANE_WIDTH : MIN_TWO_PANE_WIDTH);
  const columnWidth = isWide && hasTwoPanes ? MAX_TWO_PANE_WIDTH : MAX_COLUMN_WIDTH;
  const relativeWidth = width / fontScale / textScale;
  return {
    isWide,
    isNarrow: relativeWidth < MIN_ROOMY_WIDTH,
    isTextOversized: relativeWidth < MIN_DECORATED_ROW_WIDTH,
    columnStyle: {
      width: '100%',
      maxWidth: isPresenting && isWide ? undefined : columnWidth + 2 * SCREEN_MARGIN,
      alignSelf: 'center',
      paddingHorizontal: SCREEN_MARGIN,
    },
  };
}
