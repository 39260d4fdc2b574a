import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../components/useLayout';

const MIN_WIDTH_FOR_ICONS = 380;

/** Whether a row of three chips fits on one line with their icons, at the current text size. */
export function useHasRoomForIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { isNarrow } = useLayout();
  return !isNarrow && width / fontScale >= MIN_WIDTH_FOR_ICONS;
}
