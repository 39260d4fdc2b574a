import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

test('the fill is offset in points, which the native driver can animate', async () => {
  await renderApp();
  await pressControl(/^Start/);
  const track = screen.getByRole('progressbar', { name: 'Questions answered' });
  fireEvent(track, 'layout', { nativeEvent: { layout: { width: 200 } } });
  const fill = track.find(node => node !== track && node.type === 'View');
  expect(fill).toHaveStyle({ transform: [{ translateX: -200 }] });
});
