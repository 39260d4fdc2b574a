import type { ContentRule } from './contentRule';
import { findCoverageGaps, findUnmetTopicTargets } from './coverageRules';
import { findUnbalancedEquations } from './equationRules';
import { findMarkingErrors } from './markingRules';
import { findFigureErrors } from './figureRules';
import { findNearDuplicateStems, findOptionErrors } from './questionRules';
import { findBrokenReferences, findDuplicateIds, findTagMismatches } from './referenceRules';
import { findMarkupErrors, findMissingGlyphs, findUrls } from './textRules';

/** Keyed by what a topic satisfies when the rule finds nothing. */
export const CONTENT_RULES: Record<string, ContentRule> = {
  'matches the schemas': files => files.schemaErrors,
  'has unique ids': findDuplicateIds,
  'has no broken reference': findBrokenReferences,
  'is tagged within its sections': findTagMismatches,
  'uses only characters of the bundled font': findMissingGlyphs,
  'has figures that can be drawn correctly': findFigureErrors,
  'has no URL': findUrls,
  'has well-formed markup': findMarkupErrors,
  'has distinct options, each with feedback': findOptionErrors,
  'has only balanced equations': findUnbalancedEquations,
  'has answers that agree with the marking': findMarkingErrors,
  'has no near-duplicate stems': findNearDuplicateStems,
  'covers every section, note and practical': findCoverageGaps,
  'meets the targets for a topic': findUnmetTopicTargets,
};
