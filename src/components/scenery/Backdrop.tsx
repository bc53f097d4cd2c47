import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import type {SceneId} from '../../types/profile';

interface BackdropProps {
  scene: SceneId;
}

export function Backdrop(_props: BackdropProps): ReactElement {
  const {Gradient} = useServices();
  return (
    <Gradient
      colors={['#2B1B72', '#5B2A9E', '#8E2F8A']}
      style={StyleSheet.absoluteFill}
    />
  );
}
