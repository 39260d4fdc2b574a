import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { ColourName } from '../theme/colours';
import { useTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; colour?: ColourName };

/** Decorative: the surrounding control or text carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 24, colour = 'text' }: Props): ReactElement {
  const { colours } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colours[colour]} aria-hidden />;
});
