import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PLAYERS_PER_GAME} from '../../config/limits';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {LobbySeat} from '../../network/lobby';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {RoomPicture, useRoomName} from './RoomPicture';

interface FacesProps {
  seats: readonly LobbySeat[];
}

/** Shows each arrival even on a phone, where the list of players is out of view. */
function Faces({seats}: FacesProps): ReactElement {
  const {width, landscape} = useScreenSize();
  const size = landscape ? Math.min(64, width / 16) : width / 8.5;
  return (
    <View style={styles.faces}>
      {Array.from({length: PLAYERS_PER_GAME}, (_, index) =>
        seats[index] ? (
          <Portrait key={index} avatar={seats[index].avatar} size={size} />
        ) : (
          <View
            key={index}
            style={[styles.free, {width: size, height: size}]}
          />
        ),
      )}
    </View>
  );
}

interface RoomBannerProps extends FacesProps {
  host: string;
  code?: string;
}

/** All that a friend needs to find the room, and who is in it. */
export function RoomBanner({host, code, seats}: RoomBannerProps): ReactElement {
  const {t} = useTranslation();
  const {tablet, landscape} = useScreenSize();
  const name = useRoomName(host);
  const upright = tablet && !landscape;
  const variant = tablet ? 'hero' : 'title';
  return (
    <Card paper style={upright ? styles.poster : styles.banner}>
      <View style={[styles.sign, upright && styles.centred]}>
        <RoomPicture host={host} size={tablet ? 160 : 84} />
        <View style={[styles.words, !upright && styles.fill]}>
          <Words variant={variant} role="heading">
            {name}
          </Words>
          {code !== undefined && (
            <View
              accessible
              role="group"
              // Spaced out, or a screen reader would try to pronounce it.
              aria-label={t('together.room.codeSpoken', {
                code: [...code].join(' '),
              })}>
              <Words variant="caption" soft>
                {t('together.room.code')}
              </Words>
              <Words
                variant={variant}
                color={COLORS.violet}
                style={styles.code}>
                {code}
              </Words>
            </View>
          )}
        </View>
      </View>
      <Faces seats={seats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {padding: SPACE.md},
  poster: {paddingHorizontal: SPACE.xxl, gap: SPACE.lg},
  sign: {flexDirection: 'row', alignItems: 'center', gap: SPACE.lg},
  centred: {justifyContent: 'center', gap: SPACE.xxl},
  words: {flexShrink: 1, gap: SPACE.xs},
  fill: {flex: 1},
  code: {letterSpacing: 2},
  faces: {flexDirection: 'row', justifyContent: 'space-between'},
  free: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.paperEdge,
    backgroundColor: COLORS.paperShade,
  },
});
