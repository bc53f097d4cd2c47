import {RECENT_GAMES} from '../config/progress';
import {paceOf, remember} from '../questions';
import type {GameRecord} from '../types/game';
import type {QuestionLog} from '../types/question';
import {withBadges} from './badges';
import {dayOf, practiceOn, withDay} from './days';
import type {ProgressSummary, RecentGame} from './summary';
import {withAnswer} from './tally';

function withGameAnswer(
  games: readonly RecentGame[],
  log: QuestionLog,
): RecentGame[] {
  const known = games.find(({gameId}) => gameId === log.gameId);
  const before: RecentGame = known ?? {
    gameId: log.gameId,
    at: log.at,
    skills: {},
    slow: 0,
  };
  const after = {
    ...before,
    skills: {
      ...before.skills,
      [log.skill]: withAnswer(before.skills[log.skill], log.correct),
    },
    slow: before.slow + Number(paceOf(log) === 'slow'),
  };
  return known
    ? games.map(game => (game === known ? after : game))
    : [...games, after].slice(-RECENT_GAMES);
}

/** Adds the newest answer. Fold its game's record after it. */
export function foldLog(
  {totals, learning}: ProgressSummary,
  log: QuestionLog,
): ProgressSummary {
  const day = dayOf(log.at);
  const practice = {day, ...withAnswer(practiceOn(learning, day), log.correct)};
  const run = log.correct ? learning.run + 1 : 0;
  return withBadges(
    {
      totals: {...totals, lastDay: {day, answered: practice.answered}},
      learning: {
        ...learning,
        ...withDay(learning, practice),
        memory: remember(learning.memory, log),
        recentGames: withGameAnswer(learning.recentGames, log),
        run,
        bestRun: Math.max(learning.bestRun, run),
      },
    },
    log.gameId,
  );
}

/** A game that was only opened is no part of a child's history. */
export function wasPlayed({participant}: GameRecord): boolean {
  return participant.correct + participant.wrong > 0 || participant.solved;
}

/** What one version of a game adds to the counts. */
function contribution(record: GameRecord | undefined) {
  const {
    score = 0,
    correct = 0,
    wrong = 0,
    solved = false,
  } = record?.participant ?? {};
  const played = record !== undefined && wasPlayed(record);
  return {
    score,
    correct,
    answered: correct + wrong,
    games: Number(played),
    solved: Number(solved),
    together: Number(played && record?.game.mode !== 'solo'),
  };
}

/**
 * Puts `record` in the place of its `previous` version, if it had one. Lifetime
 * counts come from games and not from logs, which a backup may leave out.
 */
export function foldGame(
  {totals, learning}: ProgressSummary,
  record: GameRecord,
  previous?: GameRecord,
): ProgressSummary {
  const [now, before] = [contribution(record), contribution(previous)];
  const moved = (total: number, count: keyof typeof now) =>
    Math.max(0, total + now[count] - before[count]);
  const {id, tangramId, activityId} = record.game;
  const isNewFigure =
    record.participant.solved && !learning.solvedFigures.includes(tangramId);
  return withBadges(
    {
      totals: {
        ...totals,
        score: moved(totals.score, 'score'),
        answered: moved(totals.answered, 'answered'),
        correct: moved(totals.correct, 'correct'),
        games: moved(totals.games, 'games'),
        solved: moved(totals.solved, 'solved'),
      },
      learning: {
        ...learning,
        gamesTogether: moved(learning.gamesTogether, 'together'),
        solvedFigures: isNewFigure
          ? [...learning.solvedFigures, tangramId]
          : learning.solvedFigures,
        recentGames: activityId
          ? learning.recentGames.map(game =>
              game.gameId === id ? {...game, assigned: true} : game,
            )
          : learning.recentGames,
      },
    },
    id,
  );
}

export interface GameChange {
  record: GameRecord;
  previous?: GameRecord;
}

/** At one instant a log goes before its game; ids make every device agree. */
export function placeInHistory(step: QuestionLog | GameRecord): string {
  return 'game' in step
    ? `${step.updatedAt}1${step.game.id}`
    : `${step.at}0${step.id}`;
}

/** Adds games and logs that follow those in the summary, given in any order. */
export function foldHistory(
  summary: ProgressSummary,
  games: readonly GameChange[],
  logs: readonly QuestionLog[],
): ProgressSummary {
  return [
    ...logs.map(log => ({place: placeInHistory(log), log})),
    ...games.map(game => ({place: placeInHistory(game.record), ...game})),
  ]
    .sort((one, other) => (one.place < other.place ? -1 : 1))
    .reduce(
      (soFar, step) =>
        'log' in step
          ? foldLog(soFar, step.log)
          : foldGame(soFar, step.record, step.previous),
      summary,
    );
}
