import {memo, useState, type ReactElement} from 'react';
import {DEFAULT_SCENE, SceneContext} from '../../hooks/useScene';
import {ClassroomProvider} from '../adults/ClassroomProvider';
import {DialogFacing} from '../common/DialogFacing';
import {StickerPress} from '../rewards/StickerPress';
import {Backdrop} from '../scenery/Backdrop';
import {ScreenStack} from './ScreenStack';

const Screens = memo(function ScreensInClass(): ReactElement {
  return (
    <ClassroomProvider>
      <DialogFacing>
        <ScreenStack />
      </DialogFacing>
    </ClassroomProvider>
  );
});

/** The scene, and the screens in front of it. */
export function Stage(): ReactElement {
  const [staging, showScene] = useState({scene: DEFAULT_SCENE, calm: false});
  return (
    <StickerPress>
      <Backdrop {...staging} />
      <SceneContext value={showScene}>
        <Screens />
      </SceneContext>
    </StickerPress>
  );
}
