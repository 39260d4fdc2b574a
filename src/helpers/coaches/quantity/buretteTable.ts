import type { CoachSetup } from '../../../types/coachSetup';
import type {
  BuretteTable,
  Derivation,
  Expression,
  FieldDefinition,
  TitrationRun,
} from '../../../types/quantityCoach';
import {
  calculateMean,
  calculateTitre,
  CONCORDANT_RANGE_CM3,
  findConcordantIndices,
} from '../../calculations/titres';
import { formatDecimalPlaces } from '../../numbers/formatDecimalPlaces';
import { removeResidue, roundToDecimalPlaces } from '../../numbers/rounding';
import { formatQuantity } from '../../units/formatQuantity';
import { QUANTITIES } from './quantities';
import { readField } from './readField';
import { findInput } from './setupInputs';
import { createOperation, createTerm, formatWorkingValue } from './workingLines';

export const MAX_RUN_COUNT = 6;
const MIN_RUN_COUNT = 3;
const READING_DECIMAL_PLACES = 2;

/** Pads to the two decimal places of a burette reading, and never rounds. */
export function formatBuretteVolume(volumeCm3: number): string {
  return roundToDecimalPlaces(volumeCm3, READING_DECIMAL_PLACES) === removeResidue(volumeCm3)
    ? formatDecimalPlaces(volumeCm3, READING_DECIMAL_PLACES)
    : formatWorkingValue(volumeCm3);
}

export function createReadingField(end: 'initial' | 'final', runNumber: number): FieldDefinition {
  return {
    name: `${end}Reading${runNumber}`,
    label: `Run ${runNumber} ${end} reading`,
    quantity: QUANTITIES.buretteReading,
    units: ['cm³'],
  };
}

function countRuns(setup: CoachSetup): number {
  let runCount = MAX_RUN_COUNT;
  while (
    runCount > MIN_RUN_COUNT &&
    !findInput(setup, createReadingField('initial', runCount).name)
  ) {
    runCount -= 1;
  }
  return runCount;
}

function isBlankRun({ initial, final }: TitrationRun): boolean {
  return (initial.text + final.text).trim() === '';
}

function readRun(setup: CoachSetup, runNumber: number): TitrationRun {
  const initial = readField(setup, createReadingField('initial', runNumber));
  const final = readField(setup, createReadingField('final', runNumber));
  const run = { initial, final, isConcordant: false };
  if (isBlankRun(run)) {
    return {
      ...run,
      initial: { ...initial, error: undefined },
      final: { ...final, error: undefined },
    };
  }
  if (initial.value === undefined || final.value === undefined) {
    return run;
  }
  const titreCm3 = calculateTitre(initial.value, final.value);
  const error = 'The final reading must be larger than the initial one.';
  return titreCm3 > 0 ? { ...run, titreCm3 } : { ...run, final: { ...final, error } };
}

function listTitres(runs: TitrationRun[]): number[] {
  return runs.flatMap(run => run.titreCm3 ?? []);
}

function describeConcordance(): string {
  return `within ${formatBuretteVolume(CONCORDANT_RANGE_CM3)} cm³ of each other`;
}

/** Blank runs are ignored. There is a mean once the others are valid and some are concordant. */
export function readBuretteTable(setup: CoachSetup): BuretteTable {
  const allRuns = Array.from({ length: countRuns(setup) }, (_, index) => readRun(setup, index + 1));
  const validRuns = allRuns.filter(run => run.titreCm3 !== undefined);
  const concordantRuns = findConcordantIndices(listTitres(validRuns)).flatMap(
    index => validRuns[index] ?? [],
  );
  const runs = allRuns.map(run => ({ ...run, isConcordant: concordantRuns.includes(run) }));
  if (validRuns.length === 0 || allRuns.some(run => !validRuns.includes(run) && !isBlankRun(run))) {
    return { runs };
  }
  return concordantRuns.length > 0
    ? { runs, meanTitreCm3: calculateMean(listTitres(concordantRuns)) }
    : { runs, hint: `Add runs until two titres are ${describeConcordance()}.` };
}

/** Derives the mean titre in cm³. */
export function deriveMeanTitre({ runs }: BuretteTable): Derivation {
  const titres = listTitres(runs);
  const concordantTitres = listTitres(runs.filter(run => run.isConcordant));
  const value = calculateMean(concordantTitres);
  const createVolumeTerm = (volumeCm3: number): Expression =>
    createTerm(formatQuantity(formatBuretteVolume(volumeCm3), 'cm³'));
  const titreStep = {
    title: 'Find each titre',
    explanation: 'Subtract the initial reading from the final reading.',
    lines: runs.flatMap(({ initial, final, titreCm3 }) => {
      const readings = [final, initial].map(reading => formatBuretteVolume(reading.value ?? 0));
      return titreCm3 === undefined
        ? []
        : [[createTerm(readings.join(' − ')), createVolumeTerm(titreCm3)]];
    }),
  };
  const sumText = concordantTitres.map(formatBuretteVolume).join(' + ');
  const advice = `Use only the titres that are ${describeConcordance()}.`;
  const meanStep = {
    title: 'Take the mean of the concordant titres',
    explanation: advice,
    lines: [
      [createOperation(sumText, '÷', String(concordantTitres.length)), createVolumeTerm(value)],
    ],
  };
  const feedback = `Your mean includes a titre that is not concordant. ${advice}`;
  return {
    value,
    steps: [titreStep, meanStep],
    anticipatedErrors: [{ value: calculateMean(titres), feedback }],
  };
}
