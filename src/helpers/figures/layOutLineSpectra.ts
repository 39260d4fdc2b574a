import type { Axis, FigureOfKind, SubstanceColour } from '../../types/figures';
import type { Layer, Scene } from '../../types/scene';
import { getEndMargin, layOutHorizontalAxis } from './axes';
import { anchorLabel, BOLD_STYLE, createLabel } from './labels';
import { mergeLayers } from './layers';
import { traceBox, traceVertical } from './paths';

export const WAVELENGTH_AXIS: Axis = { label: 'Wavelength in nm', min: 400, max: 700, step: 100 };

const BAND_HEIGHT = 28;
const ROW_GAP = 8;
const LABEL_GAP = 10;
const BAND_OVERHANG = 4;
const SPECTRAL_COLOURS: { belowNm: number; colour: SubstanceColour }[] = [
  { belowNm: 440, colour: 'purple' },
  { belowNm: 495, colour: 'blue' },
  { belowNm: 570, colour: 'green' },
  { belowNm: 595, colour: 'yellow' },
  { belowNm: 625, colour: 'orange' },
];

function getSpectralColour(wavelengthNm: number): SubstanceColour {
  return SPECTRAL_COLOURS.find(({ belowNm }) => wavelengthNm < belowNm)?.colour ?? 'red';
}

/** The spectra share one axis, so that matching lines are directly above each other. */
export function layOutLineSpectra({ spectra }: FigureOfKind<'lineSpectra'>, width: number): Scene {
  const names = spectra.map(({ label }) => createLabel(label, BOLD_STYLE, width * 0.32));
  const margin = getEndMargin(WAVELENGTH_AXIS);
  const x = Math.max(margin, ...names.map(name => name.width + LABEL_GAP));
  const rowHeight = Math.max(BAND_HEIGHT, ...names.map(name => name.height)) + ROW_GAP;
  const plot = { x, y: 0, width: width - x - margin, height: rowHeight * spectra.length + 2 };
  const axis = layOutHorizontalAxis(WAVELENGTH_AXIS, plot);
  const getCentreY = (index: number): number => rowHeight * (index + 0.5);
  const bands = spectra.map((_, index) =>
    traceBox(
      {
        x: x - BAND_OVERHANG,
        y: getCentreY(index) - BAND_HEIGHT / 2,
        width: plot.width + BAND_OVERHANG * 2,
        height: BAND_HEIGHT,
      },
      4,
    ),
  );
  const linePaths = new Map<SubstanceColour, string>();
  spectra.forEach(({ wavelengthsNm }, index) => {
    const halfLength = BAND_HEIGHT / 2 - 2;
    for (const wavelengthNm of wavelengthsNm) {
      const colour = getSpectralColour(wavelengthNm);
      const path = traceVertical(
        axis.scaleX(wavelengthNm),
        getCentreY(index) - halfLength,
        getCentreY(index) + halfLength,
      );
      linePaths.set(colour, (linePaths.get(colour) ?? '') + path);
    }
  });
  const rows: Layer = {
    shapes: [
      { path: bands.join(''), fill: { substance: 'black' }, stroke: 'border' },
      ...[...linePaths].map(([substance, path]) => ({
        path,
        stroke: { substance },
        strokeWidth: 2,
      })),
    ],
    labels: names.map((name, index) =>
      anchorLabel(name, 'right', { x: x - LABEL_GAP, y: getCentreY(index) }),
    ),
  };
  return { ...mergeLayers([axis, rows]), width, height: axis.bottom };
}
