import common from './common.json';
import home from './home.json';
import profile from './profile.json';
import game from './game.json';
import puzzle from './puzzle.json';
import rewards from './rewards.json';
import progress from './progress.json';
import teaching from './teaching.json';
import together from './together.json';
import backup from './backup.json';
import settings from './settings.json';
import adults from './adults.json';
import figures from './figures.json';

export const de = {
  common,
  home,
  profile,
  game,
  puzzle,
  rewards,
  progress,
  teaching,
  together,
  backup,
  settings,
  adults,
  figures,
};
