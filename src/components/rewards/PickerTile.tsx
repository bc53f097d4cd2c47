import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {difficultyMarkOf} from '../../tangram';
import type {Tangram} from '../../types/tangram';
import {ChosenMark} from '../common/ChosenMark';
import {SnugWords} from '../common/SnugWords';
import {Springy} from '../common/Springy';
import {FigureArt} from '../puzzle/FigureArt';

/** Diamonds in one path, since a turned view for each makes scrolling costly. */
function pips(count: number): string {
  return Array.from(
    {length: count},
    (_, pip) => `M${1 + 14 * pip} 6l5-5l5 5l-5 5Z`,
  ).join('');
}

interface PickerTileProps {
  tangram: Tangram;
  solved: boolean;
  width: number;
  onChoose(tangram: Tangram): void;
}

export const PickerTile = memo(function Tile({
  tangram,
  solved,
  width,
  onChoose,
}: PickerTileProps): ReactElement {
  const {t} = useTranslation();
  const figure = useFigureName()(tangram);
  const mark = difficultyMarkOf(tangram);
  const label = t(
    solved ? 'rewards.picker.solved' : 'rewards.picker.unsolved',
    {figure, mark: t(`rewards.picker.marks.${mark}`)},
  );
  return (
    <Springy
      label={label}
      onPress={() => onChoose(tangram)}
      style={[styles.tile, {width}]}>
      <FigureArt
        placements={tangram.targets}
        look={solved ? 'colour' : 'silhouette'}
        size={Math.round(width * 0.72)}
      />
      <SnugWords
        room={width - SPACE.xs}
        variant="caption"
        color={COLORS.ink}
        centered
        style={styles.name}>
        {figure}
      </SnugWords>
      <Svg aria-hidden width={40} height={12} style={styles.pips}>
        <Path d={pips(3)} fill="none" stroke={COLORS.violet} />
        <Path d={pips(mark)} fill={COLORS.violet} />
      </Svg>
      {solved && (
        <View style={styles.corner}>
          <ChosenMark />
        </View>
      )}
    </Springy>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
    borderBottomWidth: 4,
    borderColor: COLORS.paperEdge,
    backgroundColor: COLORS.paper,
  },
  name: {flexGrow: 1},
  pips: {marginVertical: -2},
  corner: {position: 'absolute', top: 12, right: 12},
});
