import { findCommonFactor } from './findCommonFactor';

/** Bit `i` of `support` is set when `values[i]` is not zero. */
type Solution = { values: bigint[]; support: number };
/** `residual` is the amount by which `solution` misses the row being applied. */
type Candidate = { solution: Solution; residual: bigint };

function calculateResidual(row: number[], values: bigint[]): bigint {
  let residual = 0n;
  values.forEach((value, index) => {
    if (value !== 0n && row[index]) {
      residual += BigInt(row[index]) * value;
    }
  });
  return residual;
}

export function reduceToLowestTerms(values: bigint[]): bigint[] {
  const factor = findCommonFactor(values);
  return factor === 1n ? values : values.map(value => value / factor);
}

/** Mixes a surplus with a deficit in the ratio that cancels their residuals. */
function cancelResiduals(surplus: Candidate, deficit: Candidate): bigint[] {
  return reduceToLowestTerms(
    surplus.solution.values.map(
      (value, index) =>
        (deficit.solution.values[index] ?? 0n) * surplus.residual - value * deficit.residual,
    ),
  );
}

function applyRow(solutions: Solution[], row: number[]): Solution[] {
  const nextSolutions: Solution[] = [];
  const surpluses: Candidate[] = [];
  const deficits: Candidate[] = [];
  for (const solution of solutions) {
    const residual = calculateResidual(row, solution.values);
    if (residual === 0n) {
      nextSolutions.push(solution);
    } else {
      (residual > 0n ? surpluses : deficits).push({ solution, residual });
    }
  }
  for (const surplus of surpluses) {
    for (const deficit of deficits) {
      const support = surplus.solution.support | deficit.solution.support;
      // The mixture is minimal only if no third solution uses a subset of its unknowns.
      const isMinimal = solutions.every(
        other =>
          (other.support & ~support) !== 0 ||
          other === surplus.solution ||
          other === deficit.solution,
      );
      if (isMinimal) {
        nextSolutions.push({ values: cancelResiduals(surplus, deficit), support });
      }
    }
  }
  return nextSolutions;
}

/**
 * Finds the minimal non-negative integer solutions of `rows · x = 0`. Every non-negative solution
 * is a weighted sum of them.
 *
 * This is the double description method: start with one solution for each unknown and impose one
 * row at a time. Unlike Gaussian elimination, it tells a system with several positive solutions
 * from one whose solutions all need a negative value.
 */
export function findMinimalSolutions(rows: number[][], unknownCount: number): bigint[][] {
  const unitSolutions: Solution[] = [];
  for (let index = 0; index < unknownCount; index += 1) {
    const values = new Array<bigint>(unknownCount).fill(0n);
    values[index] = 1n;
    unitSolutions.push({ values, support: 1 << index });
  }
  return rows.reduce(applyRow, unitSolutions).map(solution => solution.values);
}
