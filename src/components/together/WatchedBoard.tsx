import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {COLORS, SPACE} from '../../config/tokens';
import {
  contestants,
  type GameBoard,
  type GameState,
  type Player,
} from '../../game';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {FigureArt} from '../puzzle/FigureArt';
import {TeamName} from './TeamName';

interface BuilderProps {
  player: Player;
}

function Builder({
  player: {name, avatar, presence, correct, wrong},
}: BuilderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Portrait avatar={avatar} size={36} />
      <View style={styles.fill}>
        <Words variant="strong" numberOfLines={1}>
          {name}
        </Words>
        <Words variant="caption" soft>
          {presence === 'disconnected'
            ? t('together.rivals.disconnected')
            : t('together.game.correct', {correct, answered: correct + wrong})}
        </Words>
      </View>
    </View>
  );
}

interface WatchedBoardProps {
  state: GameState;
  board: GameBoard;
  width: number;
  /** The most height that the figure may take. */
  tallest: number;
}

export function WatchedBoard({
  state,
  board,
  width,
  tallest,
}: WatchedBoardProps): ReactElement {
  const {t} = useTranslation();
  const tangram = findTangram(state.game.tangramId);
  const builders = contestants(state).filter(
    ({boardId}) => boardId === board.id,
  );
  const team = state.teams.find(({id}) => id === board.id);
  const won = state.game.winnerId === board.id;
  const placed = board.placed.length;
  const {name} = team ?? builders[0];

  return (
    <Card
      paper
      role="group"
      aria-label={t(won ? 'together.rivals.winner' : 'together.rivals.rival', {
        name,
        placed,
      })}
      style={[styles.card, {width}]}>
      <View style={styles.row}>
        <View style={styles.fill}>{team && <TeamName team={team} />}</View>
        {won && <Crown size={22} color={COLORS.amber} fill={COLORS.sun} />}
        <Words variant="heading" color={COLORS.violet}>
          {t('together.rivals.count', {placed})}
        </Words>
      </View>
      <View style={styles.figure}>
        {tangram && (
          <FigureArt
            placements={tangram.targets}
            filled={board.placed}
            look="silhouette"
            size={Math.min(width - 2 * SPACE.lg, tallest)}
          />
        )}
      </View>
      {builders.map(player => (
        <Builder key={player.profileId} player={player} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACE.md, gap: SPACE.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  fill: {flex: 1},
  figure: {alignItems: 'center'},
});
