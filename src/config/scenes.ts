import type {SceneId} from '../types/profile';
import type {MotifName} from './motifs';

/** Motifs, and the colours of their lit and shaded faces. */
export interface SceneLayer {
  motifs: MotifName[];
  lit: string;
  shaded: string;
}

/** Every colour but `glint` is dark enough to carry the app's light text. */
export interface Scene {
  sky: [string, string, string];
  drifting: SceneLayer;
  far: SceneLayer;
  near: SceneLayer;
  ground: string;
  glint: string;
  /** Stands for the scene where it is chosen. */
  emblem: MotifName;
}

function layer(
  lit: string,
  shaded: string,
  ...motifs: MotifName[]
): SceneLayer {
  return {motifs, lit, shaded};
}

export const SCENES: Record<SceneId, Scene> = {
  twilight: {
    sky: ['#2B1B72', '#5B2A9E', '#B03A78'],
    drifting: layer(
      '#7551D2',
      '#623FBD',
      'moon',
      'cloud',
      'kite',
      'bird',
      'cloud',
    ),
    far: layer('#74309A', '#5A2488', 'peak'),
    near: layer('#5236B5', '#35217F', 'cottage', 'fir', 'fir'),
    ground: '#261763',
    glint: '#FFD76A',
    emblem: 'moon',
  },
  ocean: {
    sky: ['#0A6C9E', '#0B4A92', '#122C6E'],
    drifting: layer('#B04A22', '#963A2C', 'fish'),
    far: layer('#17509C', '#123F86', 'peak'),
    near: layer('#08776E', '#0A5D66', 'kelp', 'kelp', 'crystal'),
    ground: '#0B1E50',
    glint: '#A8ECFF',
    emblem: 'fish',
  },
  forest: {
    sky: ['#0B3F46', '#0C5C48', '#43742A'],
    drifting: layer('#8A6412', '#A4521A', 'butterfly', 'bird'),
    far: layer('#15664A', '#0F5442', 'fir'),
    near: layer('#1B7A3F', '#0A422F', 'fir', 'fir', 'cottage', 'fir'),
    ground: '#08301F',
    glint: '#E9FF8A',
    emblem: 'fir',
  },
  space: {
    sky: ['#0A0A2E', '#1B1660', '#45208C'],
    drifting: layer('#4C5CD6', '#8A3BB5', 'planet', 'rocket', 'moon'),
    far: layer('#3D3399', '#2C2478', 'peak'),
    near: layer('#6B4BD0', '#43309E', 'crystal'),
    ground: '#141046',
    glint: '#FFFFFF',
    emblem: 'rocket',
  },
  desert: {
    sky: ['#4A1D63', '#93304F', '#B04E16'],
    drifting: layer(
      '#B5492B',
      '#A83A3F',
      'sun',
      'bird',
      'cloud',
      'bird',
      'cloud',
    ),
    far: layer('#93401A', '#73291F', 'peak'),
    near: layer('#46722C', '#2C5528', 'cactus'),
    ground: '#4F1C1C',
    glint: '#FFD76A',
    emblem: 'cactus',
  },
  arctic: {
    sky: ['#111E52', '#14507F', '#0B7578'],
    drifting: layer('#2E6BB0', '#245A9C', 'flake', 'cloud'),
    far: layer('#3A6BB0', '#274C8E', 'peak'),
    near: layer('#1E709F', '#173C78', 'crystal', 'fir', 'cottage'),
    ground: '#142A60',
    glint: '#FFFFFF',
    emblem: 'flake',
  },
  city: {
    sky: ['#121848', '#2A3592', '#84409E'],
    drifting: layer(
      '#4A58C4',
      '#3B47AC',
      'moon',
      'cloud',
      'cloud',
      'kite',
      'cloud',
    ),
    far: layer('#483A9E', '#3A2F8A', 'block', 'slab'),
    near: layer('#2A2A7A', '#1D1E60', 'slab', 'block', 'cottage'),
    ground: '#11133F',
    glint: '#FFD76A',
    emblem: 'block',
  },
  volcano: {
    sky: ['#26102E', '#6A1836', '#B53A1C'],
    drifting: layer('#8E2F48', '#762544', 'cloud', 'bird'),
    far: layer('#62203A', '#471733', 'crater', 'peak'),
    near: layer('#1F6548', '#17443A', 'palm', 'palm', 'crystal'),
    ground: '#240E22',
    glint: '#FFA63D',
    emblem: 'crater',
  },
  sweets: {
    sky: ['#5E1A80', '#9C2378', '#BD3560'],
    drifting: layer('#6650D6', '#0F7590', 'toffee'),
    far: layer('#8D2A96', '#6F2080', 'cupcake'),
    near: layer('#C22E7C', '#5E3AC0', 'lolly', 'cupcake', 'lolly'),
    ground: '#4A1746',
    glint: '#FFE9A8',
    emblem: 'lolly',
  },
  castle: {
    sky: ['#17246E', '#2B4BB2', '#7A4CC0'],
    drifting: layer('#4564CF', '#3855BE', 'cloud', 'bird', 'kite'),
    far: layer('#3D2E96', '#2A2278', 'tower', 'wall'),
    near: layer('#147060', '#0E5052', 'fir', 'cottage', 'fir'),
    ground: '#0F3444',
    glint: '#FFD76A',
    emblem: 'tower',
  },
};
