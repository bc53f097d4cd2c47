import type {SoundName} from '../../src/services/device';

const urls = import.meta.glob<string>('../../assets/sounds/*.wav', {
  eager: true,
  query: '?url',
  import: 'default',
});

const players = new Map<SoundName, HTMLAudioElement>();

export function playSound(name: SoundName): void {
  const player =
    players.get(name) ?? new Audio(urls[`../../assets/sounds/${name}.wav`]);
  players.set(name, player);
  player.currentTime = 0;
  // A browser refuses to play until the page has been touched.
  player.play().catch(() => {});
}
