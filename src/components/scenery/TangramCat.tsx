import type {ReactElement} from 'react';
import {View} from 'react-native';

export type CatPose = 'sit' | 'greet' | 'think' | 'point' | 'cheer' | 'rest';

interface TangramCatProps {
  pose: CatPose;
  size: number;
}

export function TangramCat({size}: TangramCatProps): ReactElement {
  return <View style={{width: size, height: size}} />;
}
