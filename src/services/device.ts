import type {ComponentType} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';
import type Svg from 'react-native-svg';
import type {Files, Sharing} from './files';

/** The seven pieces climb a scale. */
export const SNAP_SOUNDS = [
  'snap1',
  'snap2',
  'snap3',
  'snap4',
  'snap5',
  'snap6',
  'snap7',
] as const;

export const SOUND_NAMES = [
  'tap',
  'right',
  'miss',
  'turn',
  'gift',
  'badge',
  'solved',
  ...SNAP_SOUNDS,
] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export type HapticName = 'tick' | 'snap' | 'success';

export interface Speech {
  /** Whether an installed voice speaks the language with no network. */
  hasOfflineVoice(language: string): Promise<boolean>;
  /** Replaces whatever is being said. Silent without an offline voice. */
  speak(text: string, language: string): void;
  stop(): void;
}

/** A mounted square view and the drawing that fills it. */
export interface Drawing {
  view: View;
  svg: Svg;
}

/** Top to bottom, and never given children. */
export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export interface Links {
  /** The `piecewise://` link that launched the app, if one did. */
  initial(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}

export interface DeviceServices {
  files: Files;
  sharing: Sharing;
  speech: Speech;
  links: Links;
  Gradient: ComponentType<GradientProps>;
  /** A transparent PNG, `pixels` on each side, as base64. */
  capture(drawing: Drawing, pixels: number): Promise<string>;
  playSound(name: SoundName): void;
  /** Most tablets have no motor. */
  canVibrate: boolean;
  vibrate(name: HapticName): void;
  keepAwake(on: boolean): void;
  /** The user's language tags, the preferred one first. */
  languages(): string[];
}
