import {SOUND_NAMES} from '../../src/services/device';
import {startPhone, type Phone} from './support/phone';

function speaker(os: Phone) {
  const loaded: string[] = [];
  const ringing = new Set<number>();
  const heard: string[] = [];
  const RNSound = {
    getDirectories: () => ({MainBundlePath: '/Piecewise.app'}),
    setCategory: jest.fn(),
    prepare(file, key, _, done) {
      loaded[key] = file;
      done(null, {});
    },
    stop: key => ringing.delete(key),
    play(key) {
      if (!ringing.has(key)) {
        ringing.add(key);
        heard.push(loaded[key]);
      }
    },
  };
  startPhone(os, {RNSound});
  const play = require('../../src/native/sound').loadSounds();
  return {play, loaded, heard, categories: RNSound.setCategory.mock.calls};
}

it('plays raw resources at the media volume on Android', () => {
  const {loaded, categories} = speaker('android');
  expect(loaded).toEqual(SOUND_NAMES);
  expect(categories).toEqual([]);
});

it('plays bundled files and obeys the silent switch on iOS', () => {
  const {loaded, categories} = speaker('ios');
  expect(loaded).toEqual(SOUND_NAMES.map(name => `/Piecewise.app/${name}.wav`));
  expect(categories).toEqual([['Ambient', false]]);
});

it('plays a sound again while it still rings', () => {
  const {play, heard} = speaker('android');
  play('right');
  play('right');
  expect(heard).toEqual(['right', 'right']);
});

it.each([true, false])('vibrates only with a motor (%s)', hasMotor => {
  const trigger = jest.fn();
  startPhone('ios', {RNHapticFeedback: {isSupported: () => hasMotor, trigger}});
  const haptics = require('../../src/native/haptics').phoneHaptics();
  haptics.vibrate('snap');
  expect(haptics.canVibrate).toBe(hasMotor);
  expect(trigger).toHaveBeenCalledTimes(hasMotor ? 1 : 0);
});

it.each([
  ['ios', 2, 150],
  ['ios', 3, 100],
  ['android', 2.625, 300],
] as const)('captures 300 pixels on %s at %d×', async (os, scale, side) => {
  const captureRef = jest.fn().mockResolvedValue('PNG');
  const {PixelRatio} = startPhone(os, {RNViewShot: {captureRef}});
  jest.spyOn(PixelRatio, 'get').mockReturnValue(scale);
  const {capture} = require('../../src/native/capture');
  expect(await capture({view: 7}, 300)).toBe('PNG');
  expect(captureRef.mock.lastCall[1]).toMatchObject({
    format: 'png',
    result: 'base64',
    width: side,
    height: side,
  });
});
