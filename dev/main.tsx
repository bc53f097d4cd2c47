import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {Services} from '../src/services';
import {previewClassroom} from './classroom';
import {previewDevice} from './device';
import {previewNetwork} from './network';
import {previewStorage} from './storage';

const device = new URLSearchParams(location.search).get('device') ?? '1';

const services: Services = {
  ...previewDevice(device),
  ...previewStorage(device),
  ...previewNetwork(device),
  ...previewClassroom(device),
};

createRoot(document.getElementById('app')!).render(<App services={services} />);
