import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { NativeModules, View } from 'react-native';
import { BASELINE_CONDITIONS } from '../../../../src/helpers/coaches/rates/rateFactors';
import { ParticleBox } from '../../../../src/screens/tools/rates/ParticleBox';
import { createTheme, ThemeContext } from '../../../../src/theme/theme';
import { advanceTime } from '../../../support/renderApp';

const { startAnimatingNode, stopAnimation } = NativeModules.NativeAnimatedModule;
const Stack = createNativeStackNavigator();

async function renderBox(isMotionReduced = false) {
  // The default mock ends an animation after one frame, which an endless loop never does.
  startAnimatingNode.mockReset();
  const onRender = jest.fn();
  const navigation = createNavigationContainerRef();
  render(
    <ThemeContext value={createTheme({ isDark: false, isPresenting: false, isMotionReduced })}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Box">
            {() => (
              <Profiler id="box" onRender={onRender}>
                <ParticleBox conditions={BASELINE_CONDITIONS} />
              </Profiler>
            )}
          </Stack.Screen>
          <Stack.Screen name="Other" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </ThemeContext>,
  );
  fireEvent(screen.getByLabelText(/acid particles/), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  await advanceTime(100);
  return { onRender, navigation };
}

function listNativeLoopIds() {
  return startAnimatingNode.mock.calls
    .filter(([, , config]) => config.iterations === -1)
    .map(([animationId]) => animationId);
}

it('runs one endless native animation and does not render again', async () => {
  const { onRender } = await renderBox();
  onRender.mockClear();

  await advanceTime(60000);

  expect(screen.getAllByTestId('particle')).toHaveLength(16);
  expect(listNativeLoopIds()).toHaveLength(1);
  expect(startAnimatingNode).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});

it('stops behind another screen and starts again on return', async () => {
  const { navigation } = await renderBox();
  const [loopId] = listNativeLoopIds();

  act(() => navigation.navigate('Other'));
  await advanceTime(500);
  expect(stopAnimation).toHaveBeenCalledWith(loopId);
  expect(listNativeLoopIds()).toHaveLength(1);

  act(() => navigation.goBack());
  await advanceTime(500);
  expect(listNativeLoopIds()).toHaveLength(2);
});

it('shows still particles under reduced motion', async () => {
  await renderBox(true);

  expect(screen.getAllByTestId('particle')).toHaveLength(16);
  expect(listNativeLoopIds()).toEqual([]);
});
