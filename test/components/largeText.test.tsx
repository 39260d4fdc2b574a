import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';

// The text of a topic tile is the topic's number.
it.each([
  { fontScale: 1, tileCount: 1 },
  { fontScale: 2, tileCount: 0 },
])(
  'a row 320 points wide has $tileCount leading tiles at font scale $fontScale',
  async ({ fontScale, tileCount }) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
    await renderApp();
    await pressControl('Study', 'tab');

    const row = screen.getByRole('button', { name: /^Quantitative chemistry/ });

    expect(within(row).queryAllByText('3', { includeHiddenElements: true })).toHaveLength(
      tileCount,
    );
  },
);
