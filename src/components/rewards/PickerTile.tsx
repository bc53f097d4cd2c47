import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {difficultyMarkOf} from '../../tangram';
import type {Tangram} from '../../types/tangram';
import {ChosenMark} from '../common/ChosenMark';
import {SnugWords} from '../common/SnugWords';
import {Springy} from '../common/Springy';
import {FigureArt} from '../puzzle/FigureArt';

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
      <View style={styles.pips}>
        {[1, 2, 3].map(pip => (
          <View key={pip} style={[styles.pip, pip <= mark && styles.filled]} />
        ))}
      </View>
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
  pips: {flexDirection: 'row', gap: 6},
  pip: {
    width: 8,
    height: 8,
    borderWidth: 1,
    borderColor: COLORS.violet,
    transform: [{rotate: '45deg'}],
  },
  filled: {backgroundColor: COLORS.violet},
  corner: {position: 'absolute', top: 12, right: 12},
});
