import * as v from 'valibot';
import {BACKUP_LINE_MAX_LENGTH, LOGS_PER_PAGE} from '../../config/storage';
import type {QuestionLog} from '../../types/question';
import {inBatches} from '../batches';
import {EntrySchema, type Entry} from '../entries';
import {parsed} from '../transaction';
import {pack, plain, unpack, type Layout} from './packing';

const PLACEMENT = plain('piece', 'x', 'y', 'rotation', 'flipped');
const PARTICIPANT = plain(
  ...['gameId', 'profileId', 'deviceId', 'piecesEarned', 'piecesPlaced'],
  ...['correct', 'wrong', 'answerMs', 'score', 'solved'],
);

/** Part of the file format: never reorder or shorten a layout. */
const LAYOUTS: Record<Entry['kind'], Layout> = {
  tombstone: {},
  team: {},
  profile: {},
  sticker: {
    ...plain('id', 'profileId', 'tangramId', 'imagePath', 'earnedAt'),
    updatedAt: null,
    placed: [PLACEMENT],
  },
  game: {
    game: plain('id', 'mode', 'tangramId', 'state', 'startedAt', 'endedAt'),
    participant: PARTICIPANT,
    ...plain('updatedAt', 'held', 'transfers'),
    placed: [PLACEMENT],
    others: [PARTICIPANT],
  },
  log: plain(
    ...['id', 'skill', 'operandA', 'operandB', 'answer', 'format', 'missing'],
    ...['given', 'correct', 'ms', 'at'],
  ),
};

const KINDS = Object.keys(LAYOUTS) as Entry['kind'][];

/** `[kind, deviceId, fields that its records share, ...packed records]` */
const LineSchema = v.pipe(
  v.tupleWithRest(
    [v.picklist(KINDS), v.string(), v.looseObject({})],
    v.unknown(),
  ),
  v.transform(([kind, deviceId, shared, ...records]): unknown =>
    records.map(record => {
      const fields = unpack(record, LAYOUTS[kind]);
      return {
        kind,
        deviceId,
        value: {updatedAt: fields.at, ...fields, ...shared},
      };
    }),
  ),
  v.array(EntrySchema),
  v.minLength(1),
  v.check(
    entries =>
      entries.length <= (entries[0].kind === 'log' ? LOGS_PER_PAGE : 1),
  ),
);

export function lineOf({kind, deviceId, value}: Entry): string {
  return JSON.stringify([kind, deviceId, {}, pack(value, LAYOUTS[kind])]);
}

/** For the logs of one player's game. */
export function linesOfLogs(logs: QuestionLog[], deviceId: string): string[] {
  return inBatches(logs, LOGS_PER_PAGE).map(page => {
    const {profileId, gameId} = page[0];
    const records = page.map(log => ({
      ...log,
      profileId: undefined,
      gameId: undefined,
      updatedAt: log.updatedAt === log.at ? undefined : log.updatedAt,
    }));
    return JSON.stringify([
      'log',
      deviceId,
      {profileId, gameId},
      ...records.map(record => pack(record, LAYOUTS.log)),
    ]);
  });
}

/** Undefined for a damaged line. */
export function entriesOn(line: string): Entry[] | undefined {
  return line.length > BACKUP_LINE_MAX_LENGTH
    ? undefined
    : parsed(LineSchema, line);
}
