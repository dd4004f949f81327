import { createContext } from 'react';

import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';

import { useRequiredContext } from './requiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
