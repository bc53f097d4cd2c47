import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, TOUCH_SIZE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {centroidOf} from '../../tangram/pieces';
import {squareAround} from '../../tangram/polygon';
import {selectedTile, type Table} from '../../tangram/table';
import {isHeld, type Tile} from '../../tangram/tiles';
import type {Placement, Tangram} from '../../types/tangram';
import {activationProps} from '../common/activation';
import {frameOf, toScreen, type PuzzleLayout} from './layout';
import {touchAreaOf} from './spots';
import {describeSlot, describeTile} from './wording';

interface TileHandleProps {
  tile: Tile;
  layout: PuzzleLayout;
  selected: boolean;
  onTile(id: string): void;
}

const TileHandle = memo(function Handle({
  tile,
  layout,
  selected,
  onTile,
}: TileHandleProps): ReactElement {
  const {t} = useTranslation();
  const label = describeTile(t, tile);
  const frame = frameOf(touchAreaOf(tile, layout));
  return isHeld(tile) ? (
    <View
      {...activationProps(() => onTile(tile.id))}
      role="button"
      aria-label={selected ? t('puzzle.selected', {tile: label}) : label}
      accessibilityHint={t(selected ? 'puzzle.turnsIt' : 'puzzle.selectsIt')}
      style={[frame, styles.piece]}
    />
  ) : (
    <View accessible role="img" aria-label={label} style={frame} />
  );
});

interface HandlesProps {
  tangram: Tangram;
  table: Table;
  layout: PuzzleLayout;
  onTile(id: string): void;
  onSlot(slot: Placement): void;
}

/**
 * The pieces, and the places for the selected one, as unseen controls for keys
 * and screen readers. Touches pass through them to the puzzle's own gesture.
 */
export function Handles({
  tangram,
  table,
  layout,
  onTile,
  onSlot,
}: HandlesProps): ReactElement {
  const {t} = useTranslation();
  const selected = selectedTile(table);
  const placed = table.tiles.filter(({status}) => status === 'placed');
  useAnnouncement(selected && describeTile(t, selected));
  return (
    <>
      {[...placed, ...table.tiles.filter(isHeld)].map(tile => (
        <TileHandle
          key={`${tile.id} ${isHeld(tile)}`}
          tile={tile}
          layout={layout}
          selected={tile === selected}
          onTile={onTile}
        />
      ))}
      {table.guide.map(
        (slot, index) =>
          slot.piece === selected?.pose.piece && (
            <View
              key={index}
              {...activationProps(() => onSlot(slot))}
              role="button"
              aria-label={describeSlot(t, slot, tangram)}
              style={[
                frameOf(
                  squareAround(toScreen(layout, centroidOf(slot)), TOUCH_SIZE),
                ),
                styles.place,
              ]}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  piece: {borderRadius: RADIUS.md, cursor: 'pointer', zIndex: 1},
  place: {borderRadius: RADIUS.pill},
});
