import type {Address} from '../../services/network';
import type {ScreensFor} from '../layout/screenTypes';
import {GuestScreen} from './GuestScreen';
import {HostScreen} from './HostScreen';
import {JoinScreen} from './JoinScreen';
import {
  GuestPlayersScreen,
  HostPlayersScreen,
  SplitPlayersScreen,
} from './PlayersScreens';
import {TogetherScreen} from './TogetherScreen';

export type TogetherRoutes = {
  Together: undefined;
  SplitPlayers: undefined;
  HostPlayers: undefined;
  Host: {profileIds: string[]};
  Join: undefined;
  GuestPlayers: {address: Address};
  Guest: {address: Address; profileIds: string[]};
};

export const togetherScreens: ScreensFor<TogetherRoutes> = {
  Together: TogetherScreen,
  SplitPlayers: SplitPlayersScreen,
  HostPlayers: HostPlayersScreen,
  Host: HostScreen,
  Join: JoinScreen,
  GuestPlayers: GuestPlayersScreen,
  Guest: GuestScreen,
};
