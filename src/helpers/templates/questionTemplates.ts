import type { QuestionTemplate } from '../../types/questions';

export const QUESTION_TEMPLATES: QuestionTemplate[] = [];
