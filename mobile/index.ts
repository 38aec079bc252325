import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

const services = createNativeServices(apiUrl.replace(/\/$/, ''));

registerRootComponent(() => createElement(App, { services }));
