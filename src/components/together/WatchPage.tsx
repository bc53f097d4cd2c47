import UserCog from 'lucide-react-native/icons/user-cog';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {contestants, type Match} from '../../game';
import {useBackButton} from '../../hooks/useBackButton';
import {useMatchState} from '../../hooks/useMatchState';
import {useScreenSize} from '../../hooks/useScreenSize';
import {RoundButton} from '../common/RoundButton';
import {Page, PAGE_GUTTER} from '../layout/Page';
import {WatchedBoard} from './WatchedBoard';

interface WatchPageProps {
  match: Match;
  footer: ReactNode;
  onManage(): void;
}

/** Every board at once, with no scrolling, for a host who only runs the game. */
export function WatchPage({
  match,
  footer,
  onManage,
}: WatchPageProps): ReactElement {
  const {t} = useTranslation();
  const {landscape} = useScreenSize();
  const state = useMatchState(match, whole => whole);
  useBackButton(onManage);

  const players = contestants(state);
  const boards = state.boards.filter(({id}) =>
    players.some(({boardId}) => boardId === id),
  );
  const shortSide = boards.length > 2 ? 2 : 1;
  const longSide = Math.ceil(boards.length / shortSide);
  const cell = {
    width: `${Math.floor(100 / (landscape ? longSide : shortSide))}%`,
    height: `${Math.floor(100 / (landscape ? shortSide : longSide))}%`,
  } as const;

  return (
    <Page
      fixed
      title={t(
        state.game.mode === 'race'
          ? 'together.modes.race'
          : 'together.modes.teamCoop',
      )}
      actions={
        <RoundButton
          icon={UserCog}
          label={t('together.game.manage')}
          onPress={onManage}
        />
      }
      footer={footer}
      onBack={onManage}>
      <View style={styles.grid}>
        {boards.map(board => (
          <View key={board.id} style={[styles.cell, cell]}>
            <WatchedBoard state={state} board={board} />
          </View>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: PAGE_GUTTER - SPACE.xs,
  },
  cell: {padding: SPACE.xs},
});
