import {memo, useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LAST_SNAP_MS} from '../../config/timing';
import {boardOf, hasSolved, type Match} from '../../game';
import {useMatchState} from '../../hooks/useMatchState';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useSavedMatch} from '../../hooks/useSavedMatch';
import type {Profile} from '../../types/profile';
import type {Placement, Tangram} from '../../types/tangram';
import {createStopwatch} from '../../utils/stopwatch';
import {SolvedShow} from '../rewards/SolvedShow';
import {FinishedPanel} from './FinishedPanel';
import {panelLayout} from './panelLayout';
import {PlayArea, type PlayAreaProps} from './PlayArea';
import {SideContext} from './side';

interface PlayerPanelProps extends Omit<PlayAreaProps, 'layout'> {
  match: Match;
  profile: Profile;
  tangram: Tangram;
  /** For the child who sits at the top edge of the screen. */
  upsideDown: boolean;
  /** The celebration is over and someone on this device is still playing. */
  waiting: boolean;
  onCelebrated(profileId: string): void;
}

/** Everything one player sees and touches, in every mode. */
export const PlayerPanel = memo(function Panel({
  match,
  profile,
  tangram,
  upsideDown,
  waiting,
  onCelebrated,
  ...play
}: PlayerPanelProps): ReactElement {
  const {t} = useTranslation();
  const saver = useSavedMatch(match);
  const side = useMemo(
    () => ({match, saver, profile, tangram, clock: createStopwatch(Date.now)}),
    [match, saver, profile, tangram],
  );
  const [size, measure] = useMeasuredSize();
  const layout = useMemo(() => size && panelLayout(size), [size]);

  const solved = useMatchState(match, state => hasSolved(state, profile.id));
  const [solution, setSolution] = useState<Placement[]>();
  useEffect(() => {
    if (solved) {
      const {placed} = boardOf(match.getState(), profile.id);
      const timer = setTimeout(() => setSolution(placed), LAST_SNAP_MS);
      return () => clearTimeout(timer);
    }
  }, [solved, match, profile]);

  return (
    <View
      role="group"
      aria-label={t('game.panel', {name: profile.name})}
      onLayout={measure}
      style={[styles.panel, upsideDown && styles.upsideDown]}>
      <SideContext value={side}>
        {!solution && layout && <PlayArea layout={layout} {...play} />}
        {solution && !waiting && (
          <SolvedShow
            tangram={tangram}
            placed={solution}
            onDone={() => onCelebrated(profile.id)}
          />
        )}
        {solution && waiting && size && (
          <FinishedPanel placed={solution} size={size} onLeave={play.onLeave} />
        )}
      </SideContext>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {flex: 1, userSelect: 'none'},
  upsideDown: {transform: [{rotate: '180deg'}]},
});
