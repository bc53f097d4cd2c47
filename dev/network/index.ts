import {parse} from 'uuid';
import type {NetworkServices} from '../../src/services/network';
import {derivedId} from '../../src/utils/ids';
import {wifiSwitch} from '../switches';
import {channelDiscovery} from './channelDiscovery';
import {memoryTransport} from './memoryTransport';

/** A name for the device on the channel. Nothing ever dials it. */
function addressOf(device: string): string {
  const [subnet, number] = parse(derivedId('device', device));
  return `192.168.${subnet}.${1 + (number % 254)}`;
}

/** Wi-Fi between the frames and tabs of one browser, under the device's switch. */
export function previewNetwork(device: string): NetworkServices {
  const address = addressOf(device);
  const wifi = wifiSwitch(device);
  const isAllowed = () => wifi.get() !== 'refused';

  const channel = new BroadcastChannel('piecewise-wifi');
  const transport = memoryTransport(address, packet =>
    channel.postMessage(packet),
  );
  channel.onmessage = ({data}) => transport.receive(data);
  const follow = () => transport.setOnline(isAllowed() && wifi.get() !== 'off');
  wifi.subscribe(follow);
  follow();

  return {
    transport,
    discovery: channelDiscovery(isAllowed, () => wifi.get() === 'on'),
    wifi: {
      watch(listener) {
        const report = () => listener(wifi.get() === 'off' ? null : address);
        report();
        return wifi.subscribe(report);
      },
    },
  };
}
