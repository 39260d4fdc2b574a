import type { ElementSymbol } from '../../types/elements';

type Isotope = [massNumber: number, abundancePct: number];

/** Natural abundances to 1 decimal place, without isotopes that round to zero. */
export const ISOTOPE_ABUNDANCES: { symbol: ElementSymbol; isotopes: Isotope[] }[] = [
  {
    symbol: 'Li',
    isotopes: [
      [6, 7.6],
      [7, 92.4],
    ],
  },
  {
    symbol: 'B',
    isotopes: [
      [10, 19.9],
      [11, 80.1],
    ],
  },
  {
    symbol: 'Ne',
    isotopes: [
      [20, 90.5],
      [21, 0.3],
      [22, 9.2],
    ],
  },
  {
    symbol: 'Mg',
    isotopes: [
      [24, 79],
      [25, 10],
      [26, 11],
    ],
  },
  {
    symbol: 'Si',
    isotopes: [
      [28, 92.2],
      [29, 4.7],
      [30, 3.1],
    ],
  },
  {
    symbol: 'Cl',
    isotopes: [
      [35, 75.8],
      [37, 24.2],
    ],
  },
  {
    symbol: 'K',
    isotopes: [
      [39, 93.3],
      [41, 6.7],
    ],
  },
  {
    symbol: 'Cr',
    isotopes: [
      [50, 4.3],
      [52, 83.8],
      [53, 9.5],
      [54, 2.4],
    ],
  },
  {
    symbol: 'Fe',
    isotopes: [
      [54, 5.8],
      [56, 91.8],
      [57, 2.1],
      [58, 0.3],
    ],
  },
  {
    symbol: 'Cu',
    isotopes: [
      [63, 69.2],
      [65, 30.8],
    ],
  },
  {
    symbol: 'Ga',
    isotopes: [
      [69, 60.1],
      [71, 39.9],
    ],
  },
  {
    symbol: 'Rb',
    isotopes: [
      [85, 72.2],
      [87, 27.8],
    ],
  },
  {
    symbol: 'In',
    isotopes: [
      [113, 4.3],
      [115, 95.7],
    ],
  },
  {
    symbol: 'Sb',
    isotopes: [
      [121, 57.2],
      [123, 42.8],
    ],
  },
  {
    symbol: 'Re',
    isotopes: [
      [185, 37.4],
      [187, 62.6],
    ],
  },
  {
    symbol: 'Ir',
    isotopes: [
      [191, 37.3],
      [193, 62.7],
    ],
  },
  {
    symbol: 'Tl',
    isotopes: [
      [203, 29.5],
      [205, 70.5],
    ],
  },
];
