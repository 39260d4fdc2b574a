import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/routes';
import { BalancingCoach } from './balancing/BalancingCoach';
import { EnergyCoach } from './energy/EnergyCoach';
import { QuantityCoach } from './quantity/QuantityCoach';
import { RatesCoach } from './rates/RatesCoach';

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactElement {
  const { coach, setup } = route.params;
  switch (coach) {
    case 'balancing':
      return <BalancingCoach setup={setup} />;
    case 'rates':
      return <RatesCoach setup={setup} />;
    case 'energy':
      return <EnergyCoach setup={setup} />;
    default:
      return <QuantityCoach coach={coach} setup={setup} />;
  }
}
