import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FigureCard } from '../../../src/components/figures/FigureCard';
import titration from '../../../src/content/drawings/titration.json';
import { figureSchema } from '../../../src/types/figures';
import { createFigure, FIGURE_KINDS } from '../../support/sampleFigures';

function renderFigure(figure) {
  render(<FigureCard figure={figure} getDrawing={drawingId => ({ titration })[drawingId]} />);
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

function getSvgScale() {
  const { width, viewBox } = screen.UNSAFE_getByType(Svg).props;
  return width / Number(viewBox.split(' ')[2]);
}

beforeEach(() => setFontScale(1));

it('has a sample of every kind in the schema', () => {
  expect(FIGURE_KINDS).toEqual(figureSchema.options.map(option => option.entries.kind.literal));
});

it.each(FIGURE_KINDS.filter(kind => kind !== 'table' && kind !== 'flowChart'))(
  'draws a %s as a described image with a caption',
  kind => {
    const figure = createFigure(kind, { caption: 'The caption.' });

    renderFigure(figure);

    expect(screen.getByRole('img', { name: figure.description })).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(0);
    expect(screen.getByText('The caption.')).toBeOnTheScreen();
  },
);

it('shows the steps of a flow chart as text', () => {
  renderFigure(createFigure('flowChart'));

  expect(screen.getByRole('img')).toHaveTextContent(/Filter.*Dry.*Pat with paper/);
});

it('names the column of each table cell for screen readers', () => {
  renderFigure(createFigure('table'));

  expect(screen.getAllByRole('columnheader')).toHaveLength(2);
  expect(screen.getByRole('cell', { name: 'Charge: +1' })).toHaveTextContent('+1');
});

it('shows the description in place of an unknown drawing', () => {
  const figure = createFigure('diagram', { drawingId: 'unknown' });

  renderFigure(figure);

  expect(screen.getByText(figure.description)).toBeOnTheScreen();
});

it('redraws at the measured width', () => {
  renderFigure(createFigure('lineGraph'));

  fireEvent(screen.getByTestId('figure-content'), 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });

  const { width, style } = screen.UNSAFE_getByType(Svg).props;
  expect(width + style.margin * 2).toBe(280);
});

it('has no size control at the default text size', () => {
  renderFigure(createFigure('lineGraph'));

  expect(screen.queryByRole('button')).toBeNull();
});

describe.each(['lineGraph', 'diagram'])('a %s at 200% text on a small phone', kind => {
  beforeEach(() => {
    setFontScale(2);
    renderFigure(createFigure(kind));
  });

  it('is drawn at twice its size', () => {
    expect(getSvgScale()).toBe(2);
  });

  it('can be fitted to the card and enlarged again', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Fit to screen' }));
    expect(getSvgScale()).toBeCloseTo(1, 1);

    fireEvent.press(screen.getByRole('button', { name: 'Enlarge' }));
    expect(getSvgScale()).toBe(2);
  });
});
