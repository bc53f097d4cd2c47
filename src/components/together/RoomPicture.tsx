import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEAM_COLORS} from '../../config/teams';
import {COLORS, RADIUS} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {signFor} from '../../network/rooms';
import {FigureArt} from '../puzzle/FigureArt';

const GROUNDS = Object.values(TEAM_COLORS);

/** Of the badge's width. A square figure's corners stay inside the ring. */
const FIGURE_SHARE = 0.62;

export function useRoomName(host: string): string {
  const {t} = useTranslation();
  const nameOf = useFigureName();
  const {figure, number} = signFor(host);
  return t('together.room.name', {figure: nameOf(figure), number});
}

interface RoomPictureProps {
  host: string;
  size: number;
}

/**
 * How a child who cannot read yet finds the right room. It is round, as a
 * puzzle's tile never is.
 */
export function RoomPicture({host, size}: RoomPictureProps): ReactElement {
  const {figure, number} = signFor(host);
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: GROUNDS[number % GROUNDS.length],
        },
      ]}>
      <FigureArt
        placements={figure.targets}
        look="silhouette"
        size={size * FIGURE_SHARE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.ink,
  },
});
