import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {STICKER_PIXELS} from '../../config/limits';
import {FRESH_STICKER_MS} from '../../config/rewards';
import {useAppStore} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {StickerPictureContext} from '../../hooks/useStickerPicture';
import type {Drawing} from '../../services/device';
import type {StoreState} from '../../storage';
import {stickerFolder, type Sticker} from '../../types/sticker';
import {newId} from '../../utils/ids';
import {StickerArt} from './StickerArt';

interface Sitting {
  id: string;
  sticker: Sticker;
  onDrawn(drawing: Drawing): void;
}

function Easel({sticker, onDrawn}: Sitting): ReactElement {
  const view = useRef<View>(null);
  const svg = useRef<Svg>(null);
  // Layout is reported before the view is painted, so the capture waits a frame.
  const report = (): void => {
    requestAnimationFrame(
      () =>
        view.current &&
        svg.current &&
        onDrawn({view: view.current, svg: svg.current}),
    );
  };
  return (
    <View ref={view} collapsable={false} onLayout={report} style={styles.easel}>
      <StickerArt ref={svg} placed={sticker.placed} size={STICKER_PIXELS} />
    </View>
  );
}

function justEarned({players}: StoreState, before: StoreState): Sticker[] {
  return Object.entries(players).flatMap(([id, player]) => {
    const had = before.players[id]?.stickers;
    return had && player && had !== player.stickers
      ? player.stickers.filter(
          each =>
            !had.includes(each) &&
            Date.now() - Date.parse(each.earnedAt) < FRESH_STICKER_MS,
        )
      : [];
  });
}

/**
 * Makes stickers' PNGs. They are drawn on the screen but beneath the backdrop,
 * because iOS may capture an off-screen view as blank.
 */
export function StickerPress({children}: PropsWithChildren): ReactElement {
  const {files, capture} = useServices();
  const store = useAppStore();
  const [sittings, setSittings] = useState<Sitting[]>([]);

  const ensurePicture = useCallback(
    async (sticker: Sticker): Promise<void> => {
      if (await files.exists(sticker.imagePath)) {
        return;
      }
      const id = newId();
      const png = await new Promise<Drawing>(onDrawn =>
        setSittings(others => [...others, {id, sticker, onDrawn}]),
      )
        .then(drawing => capture(drawing, STICKER_PIXELS))
        .finally(() => setSittings(all => all.filter(each => each.id !== id)));
      await files.write(sticker.imagePath, png, 'base64');
      if (
        !store.state
          .getState()
          .profiles.some(each => each.id === sticker.profileId)
      ) {
        await files.remove(stickerFolder(sticker.profileId));
      }
    },
    [files, capture, store],
  );

  useEffect(
    () =>
      store.state.subscribe((state, before) => {
        for (const sticker of justEarned(state, before)) {
          // Saving removes an earlier solution's PNG. After a failure, sharing draws it.
          store
            .saved()
            .then(() => ensurePicture(sticker))
            .catch(() => {});
        }
      }),
    [store, ensurePicture],
  );

  return (
    <StickerPictureContext value={ensurePicture}>
      {sittings.map(sitting => (
        <Easel key={sitting.id} {...sitting} />
      ))}
      {children}
    </StickerPictureContext>
  );
}

const styles = StyleSheet.create({
  easel: {position: 'absolute', top: 0, left: 0},
});
