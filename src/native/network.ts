import NetInfo from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import type {NetworkServices} from '../services/network';
import {netInfoWifi} from './netInfoWifi';
import {tcpTransport} from './tcpTransport';
import {zeroconfDiscovery} from './zeroconfDiscovery';

export function phoneNetwork(): NetworkServices {
  return {
    transport: tcpTransport(TcpSocket),
    discovery: zeroconfDiscovery(() => new Zeroconf()),
    wifi: netInfoWifi(NetInfo),
  };
}
