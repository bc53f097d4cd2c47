import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {COLORS, SPACE} from '../../config/tokens';
import {hasSolved, isOver, type Match} from '../../game';
import {useAppStore} from '../../hooks/useAppStore';
import {useBackButton} from '../../hooks/useBackButton';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useMatchState} from '../../hooks/useMatchState';
import {useSafePadding} from '../../hooks/useSafePadding';
import {useScene} from '../../hooks/useScene';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {useUpsideDownDialogs} from '../common/DialogFacing';
import type {Assignment} from './assignment';
import {PlayerPanel} from './PlayerPanel';

interface GameTableProps {
  /** Its local players must be open in the store. Key the table by the game's id. */
  match: Match;
  /** Shown above one player, or between two. */
  strip?: ReactNode;
  assignment?: Assignment;
  /** Set while a dialog covers the game. */
  paused?: boolean;
  /** A leave button, or Android's back button, was pressed. */
  onLeave(): void;
  /** Everyone here has solved and celebrated, or the game ended without them. */
  onDone(): void;
}

const TIGHT = {x: SPACE.sm, y: SPACE.xs, gap: SPACE.xs};
const ROOMY = {x: SPACE.md, y: SPACE.md, gap: SPACE.sm};

/** The game screen of any match: one player, or two who face each other. */
export function GameTable({
  match,
  strip,
  assignment,
  paused,
  onLeave,
  onDone,
}: GameTableProps): ReactElement {
  const store = useAppStore();
  const {gap, ...margin} = useScreenSize().tablet ? ROOMY : TIGHT;
  const safePadding = useSafePadding(margin);
  // Read once, so that a synced edit does not change a game under way.
  const [[near, far]] = useState(() =>
    match.profileIds.map(id =>
      store.state.getState().profiles.find(profile => profile.id === id),
    ),
  );
  const tangram = findTangram(match.getState().game.tangramId);
  const [farAsked, setFarAsked] = useState(false);
  const leave = (isFar: boolean): void => {
    setFarAsked(isFar);
    onLeave();
  };
  const nearLeaves = useSteadyCallback(() => leave(false));
  const farLeaves = useSteadyCallback(() => leave(true));
  useUpsideDownDialogs(farAsked && paused === true);
  useScene(near?.scene, {calm: true});
  useKeepAwake();
  useBackButton(nearLeaves);

  const [celebrated, setCelebrated] = useState<readonly string[]>([]);
  const noteCelebrated = useCallback(
    (id: string) => setCelebrated(ids => [...ids, id]),
    [],
  );
  const done = useMatchState(match, state =>
    match.profileIds.every(id =>
      hasSolved(state, id) ? celebrated.includes(id) : isOver(state),
    ),
  );
  const finish = useSteadyCallback(onDone);
  useEffect(() => {
    if (done) {
      finish();
    }
  }, [done, finish]);

  const [nearPanel, farPanel] = [near, far].map(
    profile =>
      profile &&
      tangram && (
        <PlayerPanel
          match={match}
          profile={profile}
          tangram={tangram}
          upsideDown={profile === far}
          assignment={assignment}
          paused={paused}
          waiting={!done && celebrated.includes(profile.id)}
          onCelebrated={noteCelebrated}
          onLeave={profile === far ? farLeaves : nearLeaves}
        />
      ),
  );
  return (
    <View style={[styles.fill, safePadding, {gap}]}>
      {farPanel}
      {strip ?? (far && <View style={styles.divider} />)}
      {nearPanel}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  divider: {height: 2, borderRadius: 1, backgroundColor: COLORS.glassEdge},
});
