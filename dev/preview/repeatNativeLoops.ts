import { Animated } from 'react-native';

/**
 * react-native-web hands a native-driver loop to a driver that it lacks, so the loop runs once.
 * It does repeat a sequence, from JavaScript.
 */
export function repeatNativeLoops(): void {
  const { loop, sequence } = Animated;
  const createLoop: typeof loop = (animation, config) => loop(sequence([animation]), config);
  Object.assign(Animated, { loop: createLoop });
}
