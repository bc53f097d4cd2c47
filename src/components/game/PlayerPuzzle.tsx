import {memo, useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {playerOf} from '../../game';
import {useStored} from '../../hooks/useAppStore';
import {useMatchState} from '../../hooks/useMatchState';
import type {HeldPiece, Placement} from '../../types/tangram';
import {Puzzle} from '../puzzle/Puzzle';
import {GiftNote} from './GiftNote';
import {GiveChooser} from './GiveChooser';
import {usePieces, useSide} from './side';

interface PlayerPuzzleProps {
  onTouching(touching: boolean): void;
}

/** The puzzle, wired to the match. */
export const PlayerPuzzle = memo(function WiredPuzzle({
  onTouching,
}: PlayerPuzzleProps): ReactElement {
  const {match, saver, profile, tangram, clock} = useSide();
  const {placed, held} = usePieces();
  const profileId = profile.id;
  const isFirstGame = useStored(state => state.totals[profileId]?.solved === 0);
  const hasTeammates = useMatchState(match, state => {
    const {boardId} = playerOf(state, profileId);
    return state.players.filter(other => other.boardId === boardId).length > 1;
  });
  const [offered, setOffered] = useState<HeldPiece>();
  const gift = held.find(({id}) => id === offered?.id);

  const place = useCallback(
    (pieceId: string, placement: Placement) => {
      clock.reset();
      match.send({type: 'place', profileId, pieceId, placement});
    },
    [clock, match, profileId],
  );
  const keepLoose = useCallback(
    (loose: Record<string, Placement>) => saver.setLoose(profileId, loose),
    [saver, profileId],
  );
  const touch = useCallback(
    (touching: boolean) => {
      // The next question waits while a child builds. That is not thinking time.
      clock.reset();
      onTouching(touching);
    },
    [clock, onTouching],
  );

  return (
    <>
      <View style={[styles.fill, gift && styles.covered]}>
        <Puzzle
          tangram={tangram}
          placed={placed}
          held={held}
          help={profile.help}
          showDemo={isFirstGame && placed.length === 0}
          initialLoose={saver.looseOf(profileId)}
          onLooseChange={keepLoose}
          onPlace={place}
          onTouching={touch}
          onGive={hasTeammates ? setOffered : undefined}
        />
      </View>
      {hasTeammates && <GiftNote />}
      {gift && (
        <GiveChooser gift={gift} onClose={() => setOffered(undefined)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  covered: {pointerEvents: 'none'},
});
