import {ANDROID_RES, save} from '../phones/resources';
import {perform, SAMPLE_RATE} from './marimba';
import {SCORE} from './score';
import {wavOf} from './wav';

for (const [name, strikes] of Object.entries(SCORE)) {
  const wav = wavOf(perform(strikes), SAMPLE_RATE);
  save(`assets/sounds/${name}.wav`, wav);
  save(`${ANDROID_RES}/raw/${name}.wav`, wav);
}
