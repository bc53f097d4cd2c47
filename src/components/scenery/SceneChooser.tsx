import type {ReactNode} from 'react';
import type {SceneId} from '../../types/profile';

interface SceneChooserProps {
  scene: SceneId;
  onChange(change: {scene: SceneId}): void;
}

export function SceneChooser(_props: SceneChooserProps): ReactNode {
  return null;
}
