import {useEffect, useReducer, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {classroomSwitch, cloudSwitch, type Switch} from '../switches';
import {DeviceFrame, type Size} from './DeviceFrame';
import {Select} from './Select';

const FRAMES: Record<string, Size> = {
  phone: {width: 390, height: 844},
  'small phone': {width: 360, height: 640},
  tablet: {width: 1024, height: 768},
  'upright tablet': {width: 768, height: 1024},
};

/** A choice kept in the page's address, so that a set-up can be bookmarked. */
function addressChoice(
  name: string,
  values: string[],
): Pick<Switch, 'values' | 'get' | 'set'> {
  return {
    values,
    get: () =>
      values.find(
        value => value === new URLSearchParams(location.search).get(name),
      ) ?? values[0],
    set(value) {
      const address = new URL(location.href);
      address.searchParams.set(name, value);
      history.replaceState(null, '', address);
    },
  };
}

const frame = addressChoice('frame', Object.keys(FRAMES));
const devices = addressChoice('devices', ['1', '2', '3', '4', '5', '6', '7']);
const sample = addressChoice('sample', ['none', 'family', 'class', 'year']);

/** The largest scale, up to life size, at which every device is in view. */
function scaleToFit(count: number, {width, height}: Size): number {
  const scales = Array.from({length: count}, (_, index) => {
    const rows = index + 1;
    const across = (innerWidth - 24) / Math.ceil(count / rows) - 40;
    const down = (innerHeight - 84) / rows - 72;
    return Math.min(1, across / width, down / height);
  });
  return Math.max(0.25, ...scales);
}

function Preview(): ReactElement {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    addEventListener('resize', redraw);
    return () => removeEventListener('resize', redraw);
  }, []);
  const shown = devices.values.slice(0, Number(devices.get()));
  const size = FRAMES[frame.get()];
  // Providers are handed in at start-up, so adding or removing one restarts the devices.
  const providers = [cloudSwitch, classroomSwitch].map(
    provider => provider.get() === 'none',
  );
  return (
    <>
      <header>
        <h1>Piecewise preview</h1>
        <Select label="Frame" of={frame} onChange={redraw} />
        <Select label="Devices" of={devices} onChange={redraw} />
        <Select label="Sample data" of={sample} onChange={redraw} />
        <Select label="Cloud store" of={cloudSwitch} onChange={redraw} />
        <Select label="Classroom app" of={classroomSwitch} onChange={redraw} />
      </header>
      <main key={providers.join()}>
        {shown.map(device => (
          <DeviceFrame
            key={device}
            device={device}
            sample={sample.get()}
            size={size}
            scale={scaleToFit(shown.length, size)}
          />
        ))}
      </main>
    </>
  );
}

createRoot(document.getElementById('preview')!).render(<Preview />);
