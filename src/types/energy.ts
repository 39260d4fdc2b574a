export type BondSide = 'broken' | 'made';

/** `bond` is two element symbols joined by `–`, `=` or `≡`. */
export type BondCount = { bond: string; count: number };

/** The bonds that a reaction breaks and makes, with the equation's coefficients applied. */
export type BondCounts = Record<BondSide, BondCount[]>;

/** In kJ/mol, keyed by bond. */
export type BondEnergies = Readonly<Record<string, number>>;

export type BondReaction = BondCounts & { name: string; equationText: string };

export type EnergyClassification = 'exothermic' | 'endothermic' | 'noChange';
