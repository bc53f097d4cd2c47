import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import type {HeldPiece} from '../../types/tangram';
import {Tabletop} from './Tabletop';
import {useSnapCues} from './useSnapCues';
import {useTable, type TableProps} from './useTable';

interface PuzzleProps extends TableProps {
  /** Shows the drag with the first piece, and again if the tray fills untouched. */
  showDemo?: boolean;
  /** Adds a "Give piece" button. */
  onGive?(piece: HeldPiece): void;
  /** Told when a finger lands on the board or tray, and when the last one lifts. */
  onTouching?(touching: boolean): void;
}

/** One player's board, tray and tools, filling the box that its parent gives it. */
export const Puzzle = memo(function PlayerPuzzle({
  showDemo = false,
  onGive,
  onTouching,
  ...game
}: PuzzleProps): ReactElement {
  const {t} = useTranslation();
  const [box, measure] = useMeasuredSize();
  const live = useTable(game);
  useSnapCues(game.placed.length);

  return (
    <View
      role="group"
      aria-label={t('puzzle.title')}
      onLayout={measure}
      style={styles.puzzle}>
      {box && (
        <Tabletop
          box={box}
          tangram={game.tangram}
          live={live}
          placedCount={game.placed.length}
          outlined={game.help !== 'silhouette'}
          showDemo={showDemo}
          onGive={onGive}
          onTouching={onTouching}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({puzzle: {flex: 1}});
