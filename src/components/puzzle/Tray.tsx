import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PIECE_COUNT} from '../../config/limits';
import {COLORS, RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import {middleOf, squareAround} from '../../tangram/polygon';
import {selectedTile, type Table} from '../../tangram/table';
import {isHeld} from '../../tangram/tiles';
import {useSurfaceColors} from '../common/surface';
import {Words} from '../common/Words';
import {frameOf, type PuzzleLayout} from './layout';

interface TrayProps {
  table: Table;
  layout: PuzzleLayout;
  placedCount: number;
}

/** The shelf that earned pieces wait on. The pieces are drawn above it. */
export function Tray({
  table,
  layout: {tray, cells},
  placedCount,
}: TrayProps): ReactElement {
  const {t} = useTranslation();
  const {edge, soft} = useSurfaceColors('dark');
  const held = table.tiles.filter(isHeld);
  const selected = selectedTile(table);
  const explains = held.length === 0 && tray.width > tray.height;
  return (
    <>
      <View style={[frameOf(tray), styles.tray, {borderColor: edge}]}>
        {explains && (
          <Words
            variant={cells[0].width > TOUCH_SIZE ? 'heading' : 'caption'}
            color={soft}
            centered
            numberOfLines={2}>
            {t(
              placedCount < PIECE_COUNT
                ? 'puzzle.emptyTray'
                : 'puzzle.complete',
            )}
          </Words>
        )}
      </View>
      {cells.map(
        (cell, index) =>
          !explains &&
          !held.some(tile => tile.cell === index && !tile.centre) && (
            <View
              key={index}
              style={[
                frameOf(squareAround(middleOf(cell), SPACE.sm)),
                styles.dimple,
                {backgroundColor: edge},
              ]}
            />
          ),
      )}
      {selected && !selected.centre && (
        <View style={[frameOf(cells[selected.cell]), styles.chosen]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tray: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    // Not glass: the scenery is made of shapes that would pass for pieces.
    backgroundColor: COLORS.night,
  },
  dimple: {borderRadius: RADIUS.pill},
  chosen: {borderRadius: RADIUS.md - 2, backgroundColor: COLORS.paper},
});
