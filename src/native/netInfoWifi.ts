import type NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';
import {WIFI_POLL_MS} from '../config/network';
import type {Wifi} from '../services/network';

/** What both systems report for an interface that is down. */
const NO_ADDRESS = '0.0.0.0';

function addressIn({details}: NetInfoState): string | null {
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && address !== NO_ADDRESS ? address : null;
}

export function netInfoWifi(netInfo: typeof NetInfo): Wifi {
  // Before any other call, or on iOS the library polls a Google server.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    watch(listener) {
      let watching = true;
      async function report(): Promise<void> {
        // Wi-Fi without internet is not the default route, so ask for it by
        // name. Asked for Ethernet by name, Android gives any interface's
        // address, mobile data included, so that counts only as the default.
        const address =
          addressIn(await netInfo.fetch('wifi')) ??
          addressIn(await netInfo.fetch());
        if (watching) {
          listener(address);
        }
      }
      // The library calls a new listener straight away.
      const unsubscribe = netInfo.addEventListener(report);
      const poll = setInterval(report, WIFI_POLL_MS);
      return () => {
        watching = false;
        unsubscribe();
        clearInterval(poll);
      };
    },
  };
}
