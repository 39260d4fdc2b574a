import { getDetailSeparator } from '../helpers/text/joinDetails';
import { useLayout } from './useLayout';

/** Joins two short details: with a dot, or with a line break where they would wrap anyway. */
export function useDetailSeparator(): string {
  return getDetailSeparator(useLayout().isNarrow);
}
