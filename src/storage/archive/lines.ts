import * as v from 'valibot';
import {BACKUP_LINE_MAX_LENGTH, LOGS_PER_PAGE} from '../../config/storage';
import type {QuestionLog} from '../../types/question';
import {inBatches} from '../batches';
import {ArchivedSchema, type Archived} from '../entries';
import {parsed} from '../transaction';
import {LAYOUTS} from './layouts';

const KINDS = Object.keys(LAYOUTS) as Archived['kind'][];

/** `[kind, deviceId, fields that its records share, ...packed records]` */
const LineSchema = v.pipe(
  v.tupleWithRest(
    [v.picklist(KINDS), v.string(), v.looseObject({})],
    v.unknown(),
  ),
  v.transform(([kind, deviceId, shared, ...records]): unknown =>
    records.map(record => {
      const fields = LAYOUTS[kind].unpack(record);
      return {
        kind,
        deviceId,
        value: {updatedAt: fields.at, ...fields, ...shared},
      };
    }),
  ),
  v.array(ArchivedSchema),
  v.minLength(1),
  v.check(
    entries =>
      entries.length <= (entries[0].kind === 'log' ? LOGS_PER_PAGE : 1),
  ),
);

export function lineOf({kind, deviceId, value}: Archived): string {
  return JSON.stringify([kind, deviceId, {}, LAYOUTS[kind].pack(value)]);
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
      ...records.map(LAYOUTS.log.pack),
    ]);
  });
}

/** Undefined for a damaged line. */
export function entriesOn(line: string): Archived[] | undefined {
  return line.length > BACKUP_LINE_MAX_LENGTH
    ? undefined
    : parsed(LineSchema, line);
}
