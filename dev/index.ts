import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/services';

import { escapeKeyBackButton } from './standIns/backButton';
import { queryFontScale } from './standIns/fontScale';
import { browserScreenReader } from './standIns/screenReader';

const services: Services = {
  ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL),
  backButton: escapeKeyBackButton,
  fontScale: queryFontScale,
  screenReader: browserScreenReader,
};

registerRootComponent(() => createElement(App, { services }));
