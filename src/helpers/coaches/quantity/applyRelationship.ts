import type {
  AnticipatedError,
  Derivation,
  Relationship,
  WorkingLine,
  WorkingStep,
} from '../../../types/quantityCoach';
import { mapAnticipatedErrors } from './derivations';
import {
  createOperation,
  createRelationshipLine,
  createTerm,
  formatWorkingLine,
  formatWorkingValue,
  removePositions,
} from './workingLines';

type Operands = [Derivation, Derivation];

function listOperationErrors(
  relationship: Relationship,
  left: number,
  right: number,
): AnticipatedError[] {
  const equationText = formatWorkingLine(createRelationshipLine(relationship));
  const advice = `Use ${equationText.replace(/ /g, '\u00A0')}.`;
  if (relationship.operator === '×') {
    const feedback = `You divided where you need to multiply. ${advice}`;
    return [left / right, right / left].map(value => ({ value, feedback }));
  }
  return [
    { value: left * right, feedback: `You multiplied where you need to divide. ${advice}` },
    { value: right / left, feedback: `You divided the wrong way round. ${advice}` },
  ];
}

function combineOperands(
  relationship: Relationship,
  [left, right]: Operands,
  steps: WorkingStep[],
): Derivation {
  const { calculate } = relationship;
  return {
    value: calculate(left.value, right.value),
    steps: [...left.steps, ...right.steps, ...steps],
    anticipatedErrors: [
      ...mapAnticipatedErrors(left, value => calculate(value, right.value)),
      ...mapAnticipatedErrors(right, value => calculate(left.value, value)),
      ...listOperationErrors(relationship, left.value, right.value),
    ],
    conclusion: left.conclusion ?? right.conclusion,
  };
}

function createSubstitution(relationship: Relationship, [left, right]: Operands): WorkingLine {
  const { operator, calculate, quantity } = relationship;
  return [
    ...createRelationshipLine(relationship),
    createOperation(formatWorkingValue(left.value), operator, formatWorkingValue(right.value)),
    createTerm(formatWorkingValue(calculate(left.value, right.value), quantity.unit)),
  ];
}

export function createRearrangementStep(relationship: Relationship): WorkingStep {
  const { source, subject, explanation } = relationship;
  const line = createRelationshipLine(relationship);
  return {
    title: source ? `Rearrange for ${subject}` : 'Choose the equation',
    explanation,
    lines: source ? [removePositions(createRelationshipLine(source)), line] : [line],
  };
}

/** Derives an intermediate value, in one step. */
export function applyRelationship(
  title: string,
  relationship: Relationship,
  operands: Operands,
): Derivation {
  return combineOperands(relationship, operands, [
    { title, lines: [createSubstitution(relationship, operands)] },
  ]);
}

/** Derives the unknown, with the rearrangement and the substitution as separate steps. */
export function applyFinalRelationship(relationship: Relationship, operands: Operands): Derivation {
  return combineOperands(relationship, operands, [
    createRearrangementStep(relationship),
    { title: 'Substitute', lines: [createSubstitution(relationship, operands)] },
  ]);
}
