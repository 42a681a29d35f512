import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { DEV_API_URL } from './apiUrl';
import { createFakeAdapters } from './fakeAdapters';

const adapters = createFakeAdapters(Date.now());
const services = createServices(adapters, { baseUrl: DEV_API_URL });
setInterval(() => adapters.clock.setTimeMs(Date.now()), 250);

registerRootComponent(() => createElement(App, { services }));
