import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS, TOUCH_SIZE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {centroidOf} from '../../tangram/pieces';
import {squareAround} from '../../tangram/polygon';
import {selectedTile, type Table} from '../../tangram/table';
import {isHeld} from '../../tangram/tiles';
import type {Placement, Tangram} from '../../types/tangram';
import {activationProps} from '../common/activation';
import {frameOf, toScreen, type PuzzleLayout} from './layout';
import {touchAreaOf} from './spots';
import {describeSlot, describeTile} from './wording';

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
  useAnnouncement(selected && describeTile(t, selected));
  return (
    <>
      {table.tiles
        .filter(({status}) => status === 'placed')
        .map(tile => (
          <View
            key={tile.id}
            accessible
            role="img"
            aria-label={describeTile(t, tile)}
            style={frameOf(touchAreaOf(tile, layout))}
          />
        ))}
      {table.tiles.filter(isHeld).map(tile => (
        <View
          key={tile.id}
          {...activationProps(() => onTile(tile.id))}
          role="button"
          aria-label={
            tile === selected
              ? t('puzzle.selected', {tile: describeTile(t, tile)})
              : describeTile(t, tile)
          }
          accessibilityHint={t(
            tile === selected ? 'puzzle.turnsIt' : 'puzzle.selectsIt',
          )}
          style={[frameOf(touchAreaOf(tile, layout)), styles.piece]}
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
