import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEAM_COLORS} from '../../config/teams';
import {RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {signFor} from '../../network/rooms';
import {FigureArt} from '../puzzle/FigureArt';

const GROUNDS = Object.values(TEAM_COLORS);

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

/** How a child who cannot read yet finds the right room. */
export function RoomPicture({host, size}: RoomPictureProps): ReactElement {
  const {figure, number} = signFor(host);
  return (
    <View
      style={[
        styles.ground,
        {backgroundColor: GROUNDS[number % GROUNDS.length]},
      ]}>
      <FigureArt
        placements={figure.targets}
        look="silhouette"
        size={size - 2 * SPACE.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {padding: SPACE.sm, borderRadius: RADIUS.md},
});
