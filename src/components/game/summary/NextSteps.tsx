import {StackActions} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../../config/catalogue';
import {RADIUS, SPACE} from '../../../config/tokens';
import {useAppStore, useStored} from '../../../hooks/useAppStore';
import {figureAfter} from '../../../progress/nextFigure';
import {Pill} from '../../common/Pill';
import {useStartGame} from '../../home/useStartGame';
import {useScreens} from '../../layout/navigation';

interface NextStepsProps {
  profileIds: string[];
  tangramId: string;
}

/** After a game on this device: on to an unsolved figure, or hand the device over. */
export function NextSteps({
  profileIds,
  tangramId,
}: NextStepsProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const startGame = useStartGame(StackActions.replace);
  const store = useAppStore();
  const isShared = useStored(
    ({profiles}) => profiles.length > profileIds.length,
  );
  const playNext = (): void => {
    const {players} = store.state.getState();
    const solved = profileIds.map(
      id => players[id]?.summary.learning.solvedFigures ?? [],
    );
    startGame({
      name: 'Game',
      params: {profileIds, tangramId: figureAfter(tangramId, solved).id},
    });
  };
  // A fresh stack, so that Back never leads into the last child's screens.
  const handOver = (): void =>
    screens.reset({index: 1, routes: [{name: 'Home'}, {name: 'WhoPlays'}]});
  return (
    <View style={styles.steps}>
      {isShared && (
        <Pill
          icon={Users}
          label={t('game.summary.nextPlayer')}
          onPress={handOver}
          style={styles.aside}
        />
      )}
      <Pill
        big
        tone="sun"
        icon={Play}
        label={t('game.summary.nextPuzzle')}
        onPress={playNext}
        style={styles.main}
      />
    </View>
  );
}

export function Replay({
  profileIds,
  tangramId,
}: NextStepsProps): ReactElement | null {
  const {t} = useTranslation();
  const startGame = useStartGame(StackActions.replace);
  return findTangram(tangramId) ? (
    <Pill
      tone="sun"
      icon={RotateCcw}
      label={t('game.summary.replay')}
      onPress={() => startGame({name: 'Game', params: {profileIds, tangramId}})}
    />
  ) : null;
}

const styles = StyleSheet.create({
  // One row where the words fit; otherwise the main step goes on top.
  steps: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm},
  aside: {flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill},
  main: {flexGrow: 3, paddingHorizontal: SPACE.md},
});
