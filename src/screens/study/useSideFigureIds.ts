import { useLayout } from '../../components/useLayout';
import { listFencedBlocks } from '../../helpers/notes/fencedBlocks';
import { useContent } from '../../providers/ContentProvider';

/**
 * The figures of `body` that go in a second pane on a wide screen. A body with a table keeps its
 * figures inline, because its text refers to the table's rows.
 */
export function useSideFigureIds(body: string): string[] {
  const { getFigure } = useContent();
  const { isWide } = useLayout();
  const figureIds = (isWide ? listFencedBlocks(body) : [])
    .filter(block => block.name === 'figure')
    .map(block => block.text);
  return figureIds.some(id => getFigure(id)?.kind === 'table') ? [] : figureIds;
}
