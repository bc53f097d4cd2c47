import {useEffect, useRef, useState} from 'react';

export interface LongTask {
  /** From 0 to 100 while the work runs. */
  percent?: number;
  /** Does nothing while earlier work runs. `work` must not reject. */
  start(
    work: (
      onStep: (done: number) => void,
      isWatched: () => boolean,
    ) => Promise<void>,
  ): void;
}

export function useLongTask(): LongTask {
  const [percent, setPercent] = useState<number>();
  const running = useRef(false);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  return {
    percent,
    async start(work) {
      if (running.current) {
        return;
      }
      running.current = true;
      setPercent(0);
      await work(
        done => setPercent(Math.floor(done * 100)),
        () => mounted.current,
      );
      running.current = false;
      setPercent(undefined);
    },
  };
}
