import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {Services} from '../src/services';
import {previewClassroom} from './classroom';
import {previewDevice} from './device';
import {previewNetwork} from './network';
import {loadSample} from './sample';
import {previewStorage} from './storage';
import {withholdMouseEventsAfterTaps} from './touches';

const query = new URLSearchParams(location.search);
const device = query.get('device') ?? '1';
const sample = query.get('sample') ?? 'none';
// Each sample has storage of its own, so switching it off brings back what was there.
const disk = sample === 'none' ? device : `${device}-${sample}`;

const services: Services = {
  ...previewDevice(disk),
  ...previewStorage(disk),
  ...previewNetwork(device),
  ...previewClassroom(device),
};

if (sample !== 'none') {
  await loadSample(services.storage, sample);
}

withholdMouseEventsAfterTaps();
createRoot(document.getElementById('app')!).render(<App services={services} />);
