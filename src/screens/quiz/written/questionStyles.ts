import type { WrittenQuestion } from '../../../types/questions';

export const QUESTION_STYLES: Record<WrittenQuestion['style'], { label: string; hint: string }> = {
  plan: {
    label: 'Plan a method',
    hint: 'Give the steps in order, so that someone else could follow them.',
  },
  explain: { label: 'Explain', hint: 'Link each cause to its effect with “because” and “so”.' },
  compare: {
    label: 'Compare',
    hint: 'Give similarities and differences, mentioning both things each time.',
  },
  evaluate: { label: 'Evaluate', hint: 'Weigh both sides, then finish with a judgement.' },
};
