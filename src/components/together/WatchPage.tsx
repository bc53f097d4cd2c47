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
import {Page, PAGE_GUTTER, PAGE_MAX_WIDTH} from '../layout/Page';
import {WatchedBoard} from './WatchedBoard';

/** The height of the page's bar and footer, and of a board's captions. */
const PAGE_FRAME = 170;
const CAPTIONS = 125;
const LEAST_FIGURE = 96;

interface WatchPageProps {
  match: Match;
  footer: ReactNode;
  onManage(): void;
}

/** Every board at once, for a host who only runs the game. */
export function WatchPage({
  match,
  footer,
  onManage,
}: WatchPageProps): ReactElement {
  const {t} = useTranslation();
  const {tablet, width, height} = useScreenSize();
  const state = useMatchState(match, whole => whole);
  useBackButton(onManage);

  const players = contestants(state);
  const boards = state.boards.filter(({id}) =>
    players.some(({boardId}) => boardId === id),
  );
  const columns = tablet && [3, 5, 6].includes(boards.length) ? 3 : 2;
  const rowWidth = Math.min(width, PAGE_MAX_WIDTH) - 2 * PAGE_GUTTER;
  const rows = Math.ceil(boards.length / columns);
  const tallest = Math.max(
    LEAST_FIGURE,
    (height - PAGE_FRAME) / rows - CAPTIONS,
  );

  return (
    <Page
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
        {          boards.map(board => (
            <WatchedBoard
              key={board.id}
              state={state}
              board={board}
              width={Math.floor((rowWidth + SPACE.md) / columns - SPACE.md)}
              tallest={tallest}
            />
          ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.md,
  },
});
