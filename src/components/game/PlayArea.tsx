import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {neededBy} from '../../game';
import {useComfort} from '../../hooks/useComfort';
import {useMatchState} from '../../hooks/useMatchState';
import {useToggledView} from '../../hooks/useToggledView';
import type {Assignment} from './assignment';
import type {PanelLayout} from './panelLayout';
import {PlayerBar} from './PlayerBar';
import {PlayerPuzzle} from './PlayerPuzzle';
import {QuestionDesk} from './QuestionDesk';
import {useSide} from './side';
import {ViewToggle} from './ViewToggle';

export interface PlayAreaProps {
  layout: PanelLayout;
  assignment?: Assignment;
  /** Something covers the game, so the time is not thinking time. */
  paused?: boolean;
  onLeave(): void;
}

/** One tree serves all arrangements, so turning a tablet keeps question and pieces. */
export function PlayArea({
  layout,
  assignment,
  paused,
  onLeave,
}: PlayAreaProps): ReactElement {
  const {match, profile} = useSide();
  const {leftHanded} = useComfort();
  const {view, show, setTouching} = useToggledView();
  const hasAllPieces = useMatchState(
    match,
    state => neededBy(state, profile.id).length === 0,
  );
  const {arrangement, gap, deskWidth} = layout;
  const toggled = arrangement === 'toggled';
  const deskHidden = toggled && view === 'puzzle';
  const row = leftHanded ? styles.mirroredRow : styles.row;
  return (
    <View style={[styles.fill, {gap}, arrangement === 'beside' && row]}>
      <View style={[styles.desk, {gap, width: deskWidth}]}>
        <PlayerBar
          note={assignment?.progressLabel}
          timeToBuild={hasAllPieces && !toggled && !assignment}
          toggle={
            toggled && (
              <ViewToggle
                view={view}
                hasAllPieces={hasAllPieces}
                onShow={show}
              />
            )
          }
          onLeave={onLeave}
        />
        <View style={deskHidden && styles.hidden}>
          <QuestionDesk
            layout={layout}
            assignment={assignment}
            inView={!deskHidden && !paused}
            hasAllPieces={hasAllPieces}
          />
        </View>
      </View>
      <View style={[styles.fill, toggled && !deskHidden && styles.hidden]}>
        <PlayerPuzzle onTouching={setTouching} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  mirroredRow: {flexDirection: 'row-reverse'},
  desk: {justifyContent: 'space-between'},
  hidden: {display: 'none'},
});
