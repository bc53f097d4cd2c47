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
import {teamNameOf} from '../../network/roomTeams';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {FigureArt} from '../puzzle/FigureArt';
import {TeamName} from './TeamName';

interface BuilderProps {
  player: Player;
  /** In a race, the board's header has the name already. */
  named: boolean;
}

function Builder({
  player: {name, avatar, presence, correct, wrong},
  named,
}: BuilderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.builder}>
      <Portrait avatar={avatar} size={36} />
      <View style={styles.fill}>
        {named && (
          <Words variant="strong" numberOfLines={1}>
            {name}
          </Words>
        )}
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
  const name = team ? teamNameOf(t, team) : builders[0].name;

  return (
    <Card
      paper
      role="group"
      aria-label={t(won ? 'together.rivals.winner' : 'together.rivals.rival', {
        name,
        placed,
      })}
      style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          {team ? (
            <TeamName team={team} variant="heading" />
          ) : (
            <Words variant="heading" numberOfLines={1}>
              {name}
            </Words>
          )}
        </View>
        {won && <Crown size={22} color={COLORS.amber} fill={COLORS.sun} />}
        <Words variant="heading" color={COLORS.violet}>
          {t('together.rivals.count', {placed})}
        </Words>
      </View>
      <View style={styles.fill} onLayout={measure}>
        <View style={[StyleSheet.absoluteFill, styles.figure]}>
          {tangram && room && (
            <FigureArt
              placements={tangram.targets}
              filled={board.placed}
              look="silhouette"
              size={Math.min(room.width, room.height) * 0.92}
            />
          )}
        </View>
      </View>
      <View style={styles.builders}>
        {builders.map(player => (
          <Builder
            key={player.profileId}
            player={player}
            named={team !== undefined}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: SPACE.sm, gap: SPACE.xs, overflow: 'hidden'},
  fill: {flex: 1},
  figure: {alignItems: 'center', justifyContent: 'center'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  builders: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs},
  builder: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
