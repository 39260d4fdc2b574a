import { listEquationErrors } from './equationRules';
import type { ExamSkillFiles, TopicFiles } from './readContentFiles';
import { listBodyReferenceErrors, listDuplicateIdErrors } from './referenceRules';
import { listBodyErrors, listEmphasisErrors, listGlyphErrors, listUrlErrors } from './textRules';

/** Applies the rules for notes to the exam skills. `allFiles` resolves key terms and figures. */
export function findExamSkillErrors(
  { examSkills, schemaErrors }: ExamSkillFiles,
  allFiles: TopicFiles[],
): string[] {
  const ids = examSkills.map(skill => skill.id);
  return [
    ...schemaErrors,
    ...listDuplicateIdErrors('exam skill', [...new Set(ids)], ids),
    ...listBodyReferenceErrors(examSkills, allFiles),
    ...examSkills.flatMap(skill => [
      ...listGlyphErrors(skill),
      ...listUrlErrors(skill),
      ...listEmphasisErrors(skill),
      ...listBodyErrors(skill),
      ...listEquationErrors(skill),
    ]),
  ];
}
