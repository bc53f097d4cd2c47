import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {RoomPicture, useRoomName} from './RoomPicture';

interface RoomBannerProps {
  host: string;
  code?: string;
}

/** All that a friend needs to find the room. */
export function RoomBanner({host, code}: RoomBannerProps): ReactElement {
  const {t} = useTranslation();
  const {tablet} = useScreenSize();
  return (
    <Card paper style={styles.banner}>
      <RoomPicture host={host} size={tablet ? 112 : 84} />
      <View style={styles.words}>
        <Words variant="title" role="heading">
          {useRoomName(host)}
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
              variant={tablet ? 'hero' : 'title'}
              color={COLORS.violet}
              style={styles.code}>
              {code}
            </Words>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.md,
  },
  words: {flex: 1, gap: SPACE.xs},
  code: {letterSpacing: 2},
});
