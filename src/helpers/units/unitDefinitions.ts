import type { Unit } from '../../types/units';

type UnitDefinition = {
  /** Units convert only within one quantity. The name is shown to the learner. */
  quantity: string;
  /** The size of the unit, as a multiple of the smallest unit of its quantity. */
  scale: number;
};

export const UNIT_DEFINITIONS: Record<Unit, UnitDefinition> = {
  mg: { quantity: 'mass', scale: 1 },
  g: { quantity: 'mass', scale: 1e3 },
  kg: { quantity: 'mass', scale: 1e6 },
  tonnes: { quantity: 'mass', scale: 1e9 },
  'nm³': { quantity: 'volume', scale: 1 },
  'cm³': { quantity: 'volume', scale: 1e21 },
  'dm³': { quantity: 'volume', scale: 1e24 },
  'm³': { quantity: 'volume', scale: 1e27 },
  nm: { quantity: 'length', scale: 1 },
  mm: { quantity: 'length', scale: 1e6 },
  cm: { quantity: 'length', scale: 1e7 },
  m: { quantity: 'length', scale: 1e9 },
  'nm²': { quantity: 'area', scale: 1 },
  'cm²': { quantity: 'area', scale: 1e14 },
  mol: { quantity: 'amount of substance', scale: 1 },
  'mol/dm³': { quantity: 'concentration in moles', scale: 1 },
  'mg/dm³': { quantity: 'concentration by mass', scale: 1 },
  'g/dm³': { quantity: 'concentration by mass', scale: 1e3 },
  J: { quantity: 'energy', scale: 1 },
  kJ: { quantity: 'energy', scale: 1e3 },
  MJ: { quantity: 'energy', scale: 1e6 },
  'kJ/mol': { quantity: 'energy per mole', scale: 1 },
  'kJ/g': { quantity: 'energy per gram', scale: 1 },
  s: { quantity: 'time', scale: 1 },
  min: { quantity: 'time', scale: 60 },
  'g/s': { quantity: 'rate by mass', scale: 60 },
  'g/min': { quantity: 'rate by mass', scale: 1 },
  'cm³/s': { quantity: 'rate by volume', scale: 60 },
  'cm³/min': { quantity: 'rate by volume', scale: 1 },
  'mol/s': { quantity: 'rate in moles', scale: 1 },
  '°C': { quantity: 'temperature', scale: 1 },
  '%': { quantity: 'proportion', scale: 1e4 },
  ppm: { quantity: 'proportion', scale: 1 },
  V: { quantity: 'voltage', scale: 1 },
  atm: { quantity: 'pressure', scale: 1 },
};
