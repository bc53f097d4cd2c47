import type {ReactElement} from 'react';
import {wifiSwitch} from '../switches';
import {Select} from './Select';

export interface Size {
  width: number;
  height: number;
}

interface DeviceFrameProps {
  device: string;
  sample: string;
  size: Size;
  scale: number;
}

export function DeviceFrame({
  device,
  sample,
  size,
  scale,
}: DeviceFrameProps): ReactElement {
  const address = `app.html?${new URLSearchParams({device, sample})}`;
  const name = `Device ${device}`;
  return (
    <section aria-label={name}>
      <div
        className="shell"
        style={{width: size.width * scale, height: size.height * scale}}>
        <iframe
          title={name}
          src={address}
          {...size}
          style={{transform: `scale(${scale})`}}
        />
      </div>
      <footer>
        <a href={address}>{name}</a>
        <Select label="Wi-Fi" of={wifiSwitch(device)} />
      </footer>
    </section>
  );
}
