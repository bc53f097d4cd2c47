import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue} from 'react-native-reanimated';
import {PIECE_COUNT} from '../../config/limits';
import {useComfort} from '../../hooks/useComfort';
import type {Size} from '../../hooks/useMeasuredSize';
import {slotFor} from '../../tangram/hints';
import {boundsOf} from '../../tangram/pieces';
import {offersHint} from '../../tangram/table';
import {isHeld} from '../../tangram/tiles';
import type {HeldPiece, Tangram} from '../../types/tangram';
import {adviceFor} from './advice';
import {Board} from './Board';
import {Caption} from './Caption';
import {DragDemo} from './DragDemo';
import {Handles} from './Handles';
import {layOutPuzzle} from './layout';
import {Marks} from './Marks';
import {touchTargetsOf} from './spots';
import {TileLayer} from './TileLayer';
import {TOOL_NAMES, ToolButtons} from './ToolButtons';
import {Tray} from './Tray';
import {usePuzzleMoves} from './usePuzzleMoves';
import type {LiveTable} from './useTable';
import {useTileTouches} from './useTileTouches';

interface TabletopProps {
  box: Size;
  tangram: Tangram;
  live: LiveTable;
  placedCount: number;
  outlined: boolean;
  showDemo: boolean;
  onGive?(piece: HeldPiece): void;
  onTouching?(touching: boolean): void;
}

/** The puzzle, laid out in a box of known size. */
export const Tabletop = memo(function LaidOut({
  box,
  tangram,
  live,
  placedCount,
  outlined,
  showDemo,
  onGive,
  onTouching,
}: TabletopProps): ReactElement {
  const {t} = useTranslation();
  const {leftHanded} = useComfort();
  const {table} = live;
  const {tiles, guide, hint} = table;
  const toolCount = TOOL_NAMES.length - (onGive ? 0 : 1);
  const layout = useMemo(
    () => layOutPuzzle(box, boundsOf(tangram.targets), {toolCount, leftHanded}),
    [box, tangram, toolCount, leftHanded],
  );

  const hintedSlots = hint && hint.step > 1 ? [hint.slot] : [];
  const drawn = outlined ? guide : hintedSlots;
  const moves = usePuzzleMoves(live, {layout, drawn, onGive});
  const targets = useMemo(() => touchTargetsOf(tiles, layout), [tiles, layout]);
  const {gesture, grip} = useTileTouches(targets, moves.onTouch, onTouching);
  const carrying = useDerivedValue(() => grip.value !== null);

  const held = tiles.filter(isHeld);
  const untouched = held.length > 0 && tiles.every(({drops}) => drops === 0);
  const demoSlot = showDemo && untouched && slotFor(held[0], guide);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Board
            tangram={tangram}
            layout={layout}
            placedCount={placedCount}
            outlines={outlined ? guide : undefined}
            revealed={hint?.step === 3 ? hint.slot : undefined}
          />
          <Tray table={table} layout={layout} placedCount={placedCount} />
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
            <TileLayer table={table} layout={layout} grip={grip} />
            <Marks table={table} layout={layout} carrying={carrying} />
            {demoSlot && (
              <DragDemo
                key={held.length < PIECE_COUNT ? 'first piece' : 'full tray'}
                tile={held[0]}
                slot={demoSlot}
                layout={layout}
                carrying={carrying}
              />
            )}
          </View>
          <Handles
            tangram={tangram}
            table={table}
            layout={layout}
            onTile={moves.onTile}
            onSlot={moves.onSlot}
          />
        </View>
      </GestureDetector>
      <ToolButtons
        frames={layout.tools}
        disabled={held.length === 0}
        correction={table.correction}
        offersHint={offersHint(table)}
        onTool={moves.onTool}
      />
      <Caption
        advice={adviceFor(t, table, layout)}
        occasion={table.misses}
        box={box}
        carrying={carrying}
      />
    </>
  );
});

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
