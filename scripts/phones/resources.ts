import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

export const ANDROID_RES = 'android/app/src/main/res';
export const IOS_IMAGES = 'ios/Piecewise/Images.xcassets';

export function save(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}
