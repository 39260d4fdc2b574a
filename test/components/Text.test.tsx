import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { renderApp } from '../support/renderApp';

test('at 200% text, a tab label caps its line height with its font size', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } });
  await renderApp();
  const label = screen.getByText('Tools');
  if (Platform.OS === 'android') {
    expect(label).toHaveProp('allowFontScaling', false);
    expect(label).toHaveStyle({ fontSize: 12 * 1.3, lineHeight: 16 * 1.3 });
  } else {
    expect(label).toHaveProp('maxFontSizeMultiplier', 1.3);
  }
});
