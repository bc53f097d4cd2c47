export type {GameAction, Intent} from './actions';
export {localMatch, type Match} from './match';
export {neededBy, nextAward, receiversFor} from './needs';
export {participantOf, recordOf, resumeGame, type SavedSide} from './records';
export {reduceGame} from './reducer';
export {refitted} from './refit';
export {
  boardOf,
  contestants,
  hasSolved,
  isOver,
  playerOf,
  scoreOf,
} from './selectors';
export {seatOf, startGame, type GameSetup} from './start';
export type {GameBoard, GameState, GameTeam, Player, Seat} from './state';
