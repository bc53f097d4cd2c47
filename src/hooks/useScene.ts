import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {SceneId} from '../types/profile';
import {requiredContext} from './requiredContext';

export const DEFAULT_SCENE: SceneId = 'twilight';

export interface Staging {
  scene: SceneId;
  /** Behind a game or a long list, the sky drifts but neither twinkles nor glows. */
  calm: boolean;
}

const [SceneContext, useShowScene] =
  requiredContext<(staging: Staging) => void>('Scene');
export {SceneContext};

/** Shows the scene behind the stack while the calling screen is on top. */
export function useScene(
  scene: SceneId = DEFAULT_SCENE,
  {calm = false}: {calm?: boolean} = {},
): void {
  const show = useShowScene();
  useFocusEffect(useCallback(() => show({scene, calm}), [show, scene, calm]));
}
