import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhoneServices } from '@/services/phoneServices';

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
