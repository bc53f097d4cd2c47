import type {LocalGameRequest} from '../../hooks/useLocalMatch';
import type {ScreensFor} from '../layout/screenTypes';
import {GameScreen} from './GameScreen';
import {SummaryScreen} from './SummaryScreen';

export type GameRoutes = {
  Game: LocalGameRequest;
  Summary: {gameId: string; profileIds: string[]; justPlayed?: boolean};
};

export const gameScreens: ScreensFor<GameRoutes> = {
  Game: GameScreen,
  Summary: SummaryScreen,
};
