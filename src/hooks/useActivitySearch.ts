import {useEffect, useState} from 'react';
import {findActivity} from '../classroom/activities';
import {
  ACTIVITY_PATIENCE_MS,
  ACTIVITY_RETRY,
  BRIDGE_TIMEOUT_MS,
} from '../config/classroom';
import type {Activity} from '../services/classroom';
import {Job} from '../storage/job';
import {Timers} from '../storage/timers';
import {useAppStore} from './useAppStore';
import {useServices} from './useServices';

export interface ActivitySearch {
  /** While `delayed`, the bridge is slow or down and is being asked again. */
  status: 'idle' | 'looking' | 'delayed' | 'unknown' | 'found';
  activity?: Activity;
}

export function useActivitySearch(code: string | undefined): ActivitySearch {
  const store = useAppStore();
  const {classroom} = useServices();
  const [answer, setAnswer] = useState<ActivitySearch & {code: string}>();

  useEffect(() => {
    if (code === undefined) {
      return;
    }
    let wanted = true;
    const settle = (search: ActivitySearch) =>
      wanted && setAnswer({...search, code});
    const timers = new Timers();
    const stopWaiting = timers.after(ACTIVITY_PATIENCE_MS, () =>
      settle({status: 'delayed'}),
    );
    void new Job(timers, ACTIVITY_RETRY, async () => {
      try {
        const activity = await timers.within(
          BRIDGE_TIMEOUT_MS,
          findActivity(store, classroom, code, Date.now),
        );
        settle({status: activity ? 'found' : 'unknown', activity});
      } catch (failure) {
        settle({status: 'delayed'});
        throw failure;
      } finally {
        stopWaiting();
      }
    }).run();
    return () => {
      wanted = false;
      timers.stop();
      setAnswer(undefined);
    };
  }, [store, classroom, code]);

  if (code === undefined) {
    return {status: 'idle'};
  }
  return answer?.code === code ? answer : {status: 'looking'};
}
