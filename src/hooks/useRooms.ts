import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {SEARCH_PATIENCE_MS} from '../config/network';
import {keepUnchanged} from '../network/keepUnchanged';
import {roomsAmong} from '../network/rooms';
import type {Address} from '../services/network';
import {useForeground} from './useForeground';
import {useServices} from './useServices';

interface RoomSearch {
  rooms: Address[];
  /** Any room that can be found should have been by now. */
  overdue: boolean;
}

export function useRooms(ownHost: string): RoomSearch {
  const {discovery} = useServices();
  const inFront = useForeground();
  const onTop = useIsFocused();
  const [rooms, setRooms] = useState<Address[]>([]);
  const [overdue, setOverdue] = useState(false);

  // Android's search can stall unseen, so each return starts a new one.
  useEffect(() => {
    if (inFront && onTop) {
      return discovery.browse(found =>
        setRooms(known => keepUnchanged(known, roomsAmong(found, ownHost))),
      );
    }
  }, [discovery, inFront, onTop, ownHost]);

  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), SEARCH_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return {rooms, overdue};
}
