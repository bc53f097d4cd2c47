import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {receiversFor} from '../../game';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMatchState} from '../../hooks/useMatchState';
import type {HeldPiece} from '../../types/tangram';
import {Card} from '../common/Card';
import {RoundButton} from '../common/RoundButton';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {PieceArt} from '../puzzle/PieceArt';
import {useSide} from './side';

interface GiveChooserProps {
  gift: HeldPiece;
  onClose(): void;
}

/** The teammates who need a piece. It covers the giver's own puzzle and no more. */
export function GiveChooser({
  gift: {id, piece},
  onClose,
}: GiveChooserProps): ReactElement {
  const {t} = useTranslation();
  const {match, profile} = useSide();
  const {face, ink} = useTone('sky');
  const receivers = receiversFor(
    useMatchState(match, state => state),
    profile.id,
    piece,
  );
  const title = t(
    receivers.length > 0 ? 'game.give.title' : 'game.give.nobody',
  );
  useAnnouncement(title);
  const giveTo = (to: string): void => {
    match.send({type: 'givePiece', from: profile.id, to, piece, pieceId: id});
    onClose();
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card paper role="group" aria-label={title} style={styles.card}>
        <View style={styles.heading}>
          <PieceArt piece={piece} size={36} />
          <Words variant="heading" style={styles.fill}>
            {title}
          </Words>
          <RoundButton icon={X} label={t('game.give.keep')} onPress={onClose} />
        </View>
        {receivers.length > 0 && (
          <View style={styles.receivers}>
            {receivers.map(({profileId, name, avatar}) => (
              <Springy
                key={profileId}
                label={t('game.give.to', {name})}
                onPress={() => giveTo(profileId)}
                style={[styles.receiver, face]}>
                <Portrait avatar={avatar} size={36} />
                <Words
                  variant="strong"
                  color={ink}
                  numberOfLines={1}
                  style={styles.fill}>
                  {name}
                </Words>
              </Springy>
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.scrim,
  },
  card: {width: '100%', maxWidth: 440, padding: SPACE.sm, gap: SPACE.xs},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.sm,
  },
  fill: {flex: 1},
  receivers: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs},
  receiver: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
