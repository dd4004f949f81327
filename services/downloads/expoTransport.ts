import { fetch } from 'expo/fetch';

import { createFetchTransport } from './fetchTransport';
import type { Transport } from './types';

export const expoTransport: Transport = createFetchTransport(fetch);
