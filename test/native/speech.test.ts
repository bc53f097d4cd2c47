import type {Speech} from '../../src/services/device';
import {settle} from './support/phone';

const offline = {networkConnectionRequired: false, notInstalled: false};

const ANDROID_VOICES = [
  {...offline, id: 'cloud', language: 'en-GB', networkConnectionRequired: true},
  {...offline, id: 'american', language: 'en-US'},
  {...offline, id: 'british', language: 'en-GB'},
  {...offline, id: 'nube', language: 'es-ES', networkConnectionRequired: true},
  {...offline, id: 'absent', language: 'fr-FR', notInstalled: true},
  {...offline, id: 'german', language: 'de-DE'},
];

function phone(voices: object[], usual: string) {
  const heard: string[] = [];
  let voice = usual;
  const TextToSpeech = {
    getInitStatus: jest.fn(async () => 'success'),
    getDefaultVoiceIdentifier: async () => voice,
    voices: async () => voices,
    setDefaultVoice: jest.fn(async id => (voice = id)),
    speak: async text => heard.push(`${voice}: ${text}`),
    stop: jest.fn(async () => true),
  };
  jest.resetModules();
  jest.doMock('@iternio/react-native-tts', () => TextToSpeech);
  const {phoneSpeech} = require('../../src/native/speech');
  const speech: Speech = phoneSpeech(() => ['en-GB']);
  return {...TextToSpeech, speech, heard};
}

const android = () => phone(ANDROID_VOICES, 'cloud');

it.each([
  ['en', ['british: 3']],
  ['de', ['german: 3']],
  ['es', []],
  ['fr', []],
])('speaks %s with an offline voice or not at all', async (language, said) => {
  const {speech, heard} = android();
  speech.speak('3', language);
  await settle();
  expect(heard).toEqual(said);
  expect(await speech.hasOfflineVoice(language)).toBe(said.length > 0);
});

it('stays silent when the offline voice cannot be set', async () => {
  const {speech, heard, setDefaultVoice} = android();
  setDefaultVoice.mockRejectedValue(new Error('not_found'));
  speech.speak('3', 'en');
  await settle();
  expect(heard).toEqual([]);
});

it('stays silent without a speech engine', async () => {
  const {speech, heard, getInitStatus, stop} = android();
  getInitStatus.mockRejectedValue(new Error('no_engine'));
  stop.mockRejectedValue(new Error('no_engine'));
  speech.speak('3', 'en');
  expect(await speech.hasOfflineVoice('en')).toBe(false);
  expect(heard).toEqual([]);
});

it('says only the latest question, and nothing after a stop', async () => {
  const {speech, heard} = android();
  speech.speak('1', 'en');
  speech.speak('2', 'en');
  await settle();
  speech.speak('3', 'en');
  speech.stop();
  await settle();
  expect(heard).toEqual(['british: 2']);
});

it('prefers the usual iOS voice to the joke voices listed first', async () => {
  const voices = ['bubbles', 'daniel'].map(id => ({id, language: 'en-GB'}));
  const {speech, heard} = phone(voices, 'daniel');
  speech.speak('3', 'en');
  await settle();
  expect(heard).toEqual(['daniel: 3']);
});
