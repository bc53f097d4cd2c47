import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {SceneId} from '../types/profile';
import {requiredContext} from './requiredContext';

export const DEFAULT_SCENE: SceneId = 'twilight';

const [SceneContext, useShowScene] =
  requiredContext<(scene: SceneId) => void>('Scene');
export {SceneContext};

/** Shows the scene behind the stack while the calling screen is on top. */
export function useScene(scene: SceneId = DEFAULT_SCENE): void {
  const show = useShowScene();
  useFocusEffect(useCallback(() => show(scene), [show, scene]));
}
