import { useInstalledBooks } from '@/context/InstalledBooksContext';
import { useDatabase, useServices } from '@/context/ServicesContext';
import type { SectionSources } from '@/services/library/sections';

export function useSectionSources(): SectionSources {
  return { api: useServices().api, database: useDatabase(), books: useInstalledBooks() };
}
