import type { ChecklistItem } from '../../types/checklist';

function countMistakes({ results }: ChecklistItem): number {
  return results.filter(isCorrect => !isCorrect).length;
}

/**
 * The section most worth practising. A section whose latest answer was wrong comes first, by its
 * number of recent mistakes, then one that is not started, then one that is not yet secure. Ties go
 * to the earliest of `items`. Undefined when every section is secure.
 */
export function findNextStep(items: ChecklistItem[]): ChecklistItem | undefined {
  const [weakestItem] = items
    .filter(item => item.results.at(-1) === false)
    .sort((left, right) => countMistakes(right) - countMistakes(left));
  return (
    weakestItem ??
    items.find(item => item.status === 'notStarted') ??
    items.find(item => item.status === 'needsWork')
  );
}
