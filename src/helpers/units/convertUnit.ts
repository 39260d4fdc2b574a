import type { Unit } from '../../types/units';
import { removeResidue } from '../numbers/rounding';
import { UNIT_DEFINITIONS } from './unitDefinitions';

/** Returns `undefined` when `from` and `to` measure different quantities. */
export function convertUnit(value: number, from: Unit, to: Unit): number | undefined {
  const source = UNIT_DEFINITIONS[from];
  const target = UNIT_DEFINITIONS[to];
  return source.quantity === target.quantity
    ? removeResidue((value * source.scale) / target.scale)
    : undefined;
}
