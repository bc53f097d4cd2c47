import type {Announcement, Discovery} from '../../src/services/network';

const CHANNEL = 'piecewise-discovery';
const QUERY_MS = 1_000;

/** A room that misses this many queries in a row leaves the list. */
const QUERIES_MISSED = 3;

type Signal = 'query' | Announcement;

/** Like multicast DNS, between the frames and tabs of one browser. */
export function channelDiscovery(
  isAllowed: () => boolean,
  getsThrough: () => boolean,
): Discovery {
  function tuneIn(hear: (signal: Signal) => void) {
    const channel = new BroadcastChannel(CHANNEL);
    channel.onmessage = ({data}) => getsThrough() && hear(data);
    return {
      say: (signal: Signal) => getsThrough() && channel.postMessage(signal),
      close: () => channel.close(),
    };
  }

  return {
    isAllowed: async () => isAllowed(),

    announce(announcement) {
      const {say, close} = tuneIn(signal => {
        if (signal === 'query') {
          say(announcement);
        }
      });
      say(announcement);
      return close;
    },

    browse(listener) {
      const heard = new Map<string, {room: Announcement; atQuery: number}>();
      let queries = 0;
      const report = () =>
        listener(
          [...heard.values()]
            .filter(({atQuery}) => queries - atQuery <= QUERIES_MISSED)
            .map(({room}) => room),
        );
      const {say, close} = tuneIn(signal => {
        if (signal !== 'query') {
          heard.set(signal.name, {room: signal, atQuery: queries});
          report();
        }
      });
      say('query');
      const timer = setInterval(() => {
        queries++;
        say('query');
        report();
      }, QUERY_MS);
      return () => {
        clearInterval(timer);
        close();
      };
    },
  };
}
