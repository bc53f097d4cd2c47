import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {Point} from '../../tangram/pieces';
import {middleOf, squareAround} from '../../tangram/polygon';
import {selectedTile, type Table} from '../../tangram/table';
import type {PuzzleLayout} from './layout';
import {Sparkles} from './Sparkles';
import {spotOf} from './spots';
import {tileReach} from './tileShape';
import {TileView} from './TileView';
import {TOOL_NAMES} from './ToolButtons';
import type {Grip} from './useTileTouches';

interface TileLayerProps {
  table: Table;
  layout: PuzzleLayout;
  grip: SharedValue<Grip | null>;
}

/** The button that a wrongly facing piece wiggles toward. */
function lureOf({correction}: Table, {tools}: PuzzleLayout): Point | undefined {
  return (
    correction &&
    middleOf(
      tools[
        TOOL_NAMES.indexOf(correction === 'tap' ? 'turnRight' : correction)
      ],
    )
  );
}

export function TileLayer({table, layout, grip}: TileLayerProps): ReactElement {
  const [atStart] = useState(table.tiles);
  const selected = selectedTile(table);
  return (
    <>
      {/* Not collapsed, so that the tiles' stacking stays among themselves. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {table.tiles.map(tile => (
          <TileView
            key={tile.id}
            tile={tile}
            layout={layout}
            grip={grip}
            selected={tile === selected}
            arriving={!atStart.some(({id}) => id === tile.id)}
            lure={tile === selected ? lureOf(table, layout) : undefined}
          />
        ))}
      </View>
      {table.tiles
        .filter(tile => tile.status === 'placed' && !atStart.includes(tile))
        .map(tile => (
          <Sparkles
            key={tile.id}
            area={squareAround(
              spotOf(tile, layout),
              70 + 1.8 * tileReach(tile.pose.piece, layout.unit),
            )}
          />
        ))}
    </>
  );
}
