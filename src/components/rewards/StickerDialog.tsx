import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useStored} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {useStickerPicture} from '../../hooks/useStickerPicture';
import type {Sticker} from '../../types/sticker';
import {Dialog} from '../common/Dialog';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {StickerArt} from './StickerArt';

interface StickerDialogProps {
  sticker: Sticker;
  figure: string;
  onClose(): void;
}

export function StickerDialog({
  sticker,
  figure,
  onClose,
}: StickerDialogProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const ensurePicture = useStickerPicture();
  const mayShare = useStored(state => state.preferences.stickerSharing);
  const [failed, setFailed] = useState(false);
  // Named for the figure, so that nothing about the child leaves with it.
  const file = {
    path: sticker.imagePath,
    name: `piecewise-${sticker.tangramId}.png`,
    mimeType: 'image/png',
  };
  const send = (open: () => Promise<void>): void => {
    setFailed(false);
    ensurePicture(sticker)
      .then(open)
      .catch(() => setFailed(true));
  };
  return (
    <Dialog title={figure} onClose={onClose}>
      <View style={styles.mount}>
        <StickerArt placed={sticker.placed} size={232} />
      </View>
      {failed && (
        <Notice kind="warning" message={t('rewards.album.shareFailed')} />
      )}
      {mayShare && (
        <>
          <Pill
            tone="sun"
            icon={MessageCircle}
            label={t('rewards.album.message')}
            onPress={() =>
              send(() =>
                sharing.message(file, t('rewards.album.messageText', {figure})),
              )
            }
          />
          <Pill
            icon={Share2}
            label={t('rewards.album.share')}
            onPress={() => send(() => sharing.share(file))}
          />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  mount: {
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.violet,
  },
});
