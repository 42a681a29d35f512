import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createServices } from '../src/services/createServices';
import { DEV_API_URL } from './apiUrl';
import { DevApp } from './DevApp';
import { createFakeAdapters } from './fakeAdapters';
import { createOfflineTransport } from './offlineTransport';
import { createSimulator } from './simulator/simulator';

const SIMULATION_INTERVAL_MS = 200;

const adapters = createFakeAdapters(Date.now());
const transport = createOfflineTransport(adapters.connectivity.isOnline);
const services = createServices(adapters, { baseUrl: DEV_API_URL, transport });

// In a browser test the runner moves only when the test says so.
const simulator = createSimulator(adapters, services.runStore, globalThis.testApiUrl ? 'still' : 'normal');
globalThis.simulator = simulator;
setInterval(() => void simulator.advanceTo(Date.now()), SIMULATION_INTERVAL_MS);

registerRootComponent(() => createElement(DevApp, { adapters, services, simulator }));
