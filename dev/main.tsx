import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Services } from '../src/services/services';
import { browserWakeLock } from './browserWakeLock';
import { DevToolbar } from './DevToolbar';
import './page.css';
import { createBrowserPairingServices } from './pairing';
import { createBrowserStorageServices } from './storage';
import { createBrowserTrackingServices } from './tracking';

const services: Services = {
  ...createBrowserTrackingServices(),
  ...createBrowserStorageServices(),
  ...createBrowserPairingServices(),
  wakeLock: browserWakeLock,
};

createRoot(document.getElementById('toolbar')!).render(<DevToolbar />);
createRoot(document.getElementById('root')!).render(<App services={services} />);
