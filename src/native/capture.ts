import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {Drawing} from '../services/device';

export function capture({view}: Drawing, pixels: number): Promise<string> {
  // The library measures in points on iOS and in pixels on Android.
  const side = Platform.OS === 'ios' ? pixels / PixelRatio.get() : pixels;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: side,
    height: side,
  });
}
