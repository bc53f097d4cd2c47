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
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {FigureArt} from '../puzzle/FigureArt';
import {TeamName} from './TeamName';

/** Kept clear beside the figure, for its count of pieces. */
const CORNER = 28;

interface BuilderProps {
  player: Player;
}

function Builder({
  player: {name, avatar, presence, correct, wrong},
}: BuilderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.builder}>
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
}

/** Fills its parent. The figure takes what the names leave. */
export function WatchedBoard({state, board}: WatchedBoardProps): ReactElement {
  const {t} = useTranslation();
  const [room, measure] = useMeasuredSize();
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
      style={styles.card}>
      {team && <TeamName team={team} />}
      <View style={styles.fill} onLayout={measure}>
        <View style={[StyleSheet.absoluteFill, styles.figure]}>
          {tangram && room && (
            <FigureArt
              placements={tangram.targets}
              filled={board.placed}
              look="silhouette"
              size={Math.min(room.width - 2 * CORNER, room.height * 0.92)}
            />
          )}
        </View>
        <View style={styles.corner}>
          <Words variant="strong" color={COLORS.violet}>
            {t('together.rivals.count', {placed})}
          </Words>
          {won && <Crown size={22} color={COLORS.amber} fill={COLORS.sun} />}
        </View>
      </View>
      <View style={styles.builders}>
        {builders.map(player => (
          <Builder key={player.profileId} player={player} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: SPACE.sm, gap: SPACE.xs, overflow: 'hidden'},
  fill: {flex: 1},
  figure: {alignItems: 'center', justifyContent: 'center'},
  corner: {alignSelf: 'flex-end', alignItems: 'center', minWidth: CORNER},
  builders: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs},
  builder: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
