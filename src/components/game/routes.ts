import type {ScreensFor} from '../layout/screenTypes';

export type GameRoutes = {
  /** One profile plays solo, two in split screen. */
  Game: {profileIds: string[]; tangramId: string} | {resumeFor: string};
  Summary: {gameId: string; profileIds: string[]};
};

export const gameScreens: ScreensFor<GameRoutes> = {};
