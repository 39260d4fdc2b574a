import { screen } from '@testing-library/react-native';
import { LIGHT_COLOURS } from '../../src/theme/colours';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const HIGHLIGHT = { backgroundColor: LIGHT_COLOURS.warningSurface };

it('acceptance check 6: 1, 1, 1 highlights the O row, and 2, 1, 2 shows Balanced', async () => {
  await renderApp();
  await pressControl('Tools', 'tab');
  await pressControl(/^Balancing/);
  await typeText('Type an equation', 'H2 + O2 → H2O');
  await pressControl('Start balancing');

  expect(screen.getByLabelText(/^oxygen: 2 .* 1 .* does not match$/)).toHaveStyle(HIGHLIGHT);
  expect(screen.getByLabelText(/^hydrogen: .* matches$/)).not.toHaveStyle(HIGHLIGHT);
  expect(screen.queryByText('Balanced')).toBeNull();

  await pressControl('Increase H 2');
  await pressControl('Increase H 2 O');

  expect(screen.getAllByLabelText(/^(hydrogen|oxygen): .* matches$/)).toHaveLength(2);
  expect(screen.getByText('Balanced')).toBeOnTheScreen();
});
