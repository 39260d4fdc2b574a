export type BondSide = 'broken' | 'made';

/** `bond` is two element symbols joined by `–`, `=` or `≡`. */
export type BondCount = { bond: string; count: number };

/** The bonds that a reaction breaks and makes, with the equation's coefficients applied. */
export type BondCounts = Record<BondSide, BondCount[]>;

/** In kJ/mol, keyed by bond. */
export type BondEnergies = Readonly<Record<string, number>>;

export type BondReaction = BondCounts & { name: string; equationText: string };

export type EnergyClassification = 'exothermic' | 'endothermic' | 'noChange';

export type EnergyRoute = 'bondEnergies' | 'energyLevels';

export type EnergyForm = {
  route: EnergyRoute;
  /** Applies to the `bondEnergies` route only. */
  unknown: 'energyChange' | 'bondEnergy';
  unknownBond?: string;
  bonds: Record<BondSide, string[]>;
  /** Field text by input name. A field that has never been edited has no entry. */
  texts: Record<string, string>;
  /** The text that the learner accepted for an unlikely value, by input name. */
  acceptedTexts: Record<string, string>;
  /** The equation describes the form only while its bond counts still give `countsKey`. */
  equation?: { text: string; countsKey: string };
};

export type EnergyIssue = { kind: 'invalid'; message: string } | { kind: 'unlikely' };

/** All energies are in kJ/mol. `energies` includes the value found for `unknownBond`. */
export type EnergySolution = { energyChange: number; activationEnergy?: number } & (
  | { route: 'energyLevels'; reactantsEnergy: number; productsEnergy: number }
  | (BondCounts & {
      route: 'bondEnergies';
      energies: BondEnergies;
      unknownBond?: string;
      equationText?: string;
    })
);

export type BondSolution = Extract<EnergySolution, { route: 'bondEnergies' }>;
