import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from './ServicesContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local reads must run offline, and a failure is shown at once with a Retry button.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: Infinity },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useServices();
  const [client] = useState(createQueryClient);
  useEffect(() => network.subscribe((isConnected) => onlineManager.setOnline(isConnected)), [network]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
