import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { DiagramFigure } from '../../../../src/components/figures/diagram/DiagramFigure';
import titration from '../../../../src/content/drawings/titration.json';
import { DARK_COLOURS } from '../../../../src/theme/colours';
import { createTheme, ThemeContext } from '../../../../src/theme/theme';
import { readDrawings } from '../../../support/readDrawings';

function getTextLines() {
  return screen.UNSAFE_getAllByType(Text).map(element => element.props.children);
}

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

describe('DiagramFigure', () => {
  it.each(readDrawings())(
    'renders %s with its labels and a colour for each path',
    (_id, drawing) => {
      render(<DiagramFigure description="A diagram." drawing={drawing} width={260} />);

      const labelLines = drawing.labels.flatMap(label => label.text.split('\n'));
      const colours = screen
        .UNSAFE_getAllByType(Path)
        .flatMap(({ props }) => [props.fill, props.stroke]);
      expect(getTextLines()).toEqual(expect.arrayContaining(labelLines));
      expect(colours).not.toContain(undefined);
    },
  );

  it('shows only the replacement labels', () => {
    render(
      <DiagramFigure
        description="A diagram."
        drawing={titration}
        labels={{ burette: 'A' }}
        width={260}
      />,
    );

    expect(getTextLines()).toEqual(['A']);
  });

  it('takes its text colour from the theme', () => {
    const theme = createTheme({ isDark: true, isPresenting: false, isMotionReduced: false });

    render(
      <ThemeContext.Provider value={theme}>
        <DiagramFigure
          description="A diagram."
          drawing={titration}
          labels={{ burette: 'A' }}
          width={260}
        />
      </ThemeContext.Provider>,
    );

    expect(screen.UNSAFE_getByType(Text).props.fill).toBe(DARK_COLOURS.text);
  });

  it.each([
    { width: 260, expectedHeight: 250 },
    { width: 325, expectedHeight: 312.5 },
    { width: 700, expectedHeight: 380 },
  ])('is $expectedHeight high at a width of $width', ({ width, expectedHeight }) => {
    render(
      <DiagramFigure
        description="A diagram."
        drawing={{ ...titration, size: [260, 250] }}
        width={width}
      />,
    );

    expect(screen.UNSAFE_getByType(Svg).props.height).toBeCloseTo(expectedHeight);
  });
});
