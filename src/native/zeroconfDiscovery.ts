import type Zeroconf from 'react-native-zeroconf';
import {SERVICE_TYPE} from '../config/network';
import type {Discovery} from '../services/network';

const SERVICE = {type: SERVICE_TYPE, protocol: 'tcp'};

/** Many schools block discovery. The room code works without it. */
const carryOn = (): void => {};

export function zeroconfDiscovery(create: () => Zeroconf): Discovery {
  // Its calls all answer by promise, so it need not hear any scan's events.
  const publisher = create();
  publisher.removeDeviceListeners();
  // In turn, or a late withdrawal would take down the same name's successor.
  let publishing: Promise<unknown> = Promise.resolve();

  return {
    isAllowed: () =>
      publisher.checkLocalNetworkAccess(SERVICE).then(
        access => access !== 'denied',
        () => true,
      ),

    announce(announcement) {
      const published = publishing.then(() =>
        publisher.publishService({...SERVICE, ...announcement}),
      );
      publishing = published.catch(carryOn);
      return () => {
        // The system renames a service whose name is taken.
        publishing = published
          .then(({name}) => publisher.unpublishService(name))
          .catch(carryOn);
      };
    },

    browse(listener) {
      const scanner = create();
      scanner.on('update', () =>
        listener(
          // Until it is resolved, a service has only its name.
          Object.values(scanner.getServices()).filter(({txt}) => txt),
        ),
      );
      scanner.scan(SERVICE);
      return () => {
        scanner.stop();
        scanner.removeDeviceListeners();
      };
    },
  };
}
