import { createContext } from 'react';
import type { Content } from '../types/content';
import { useRequiredContext } from './useRequiredContext';

const ContentContext = createContext<Content | undefined>(undefined);

export const ContentProvider = ContentContext.Provider;

export function useContent(): Content {
  return useRequiredContext(ContentContext, 'ContentProvider');
}
