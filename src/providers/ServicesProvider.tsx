import { createContext } from 'react';
import type { Services } from '../types/services';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | undefined>(undefined);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
