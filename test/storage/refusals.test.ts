import fc from 'fast-check';
import {
  BACKUP_MAX_ACTIVITIES,
  BACKUP_MAX_BYTES,
  BACKUP_MAX_PEOPLE,
} from '../../src/config/storage';
import {newId} from '../../src/utils/ids';
import {Tablet} from './support';

let target: Tablet;
let sam: string;
let file: string;

beforeEach(async () => {
  const size = {pupils: 2, games: 3, days: 40};
  const source = await new Tablet().launchWithSample(size);
  sam = source.state.profiles[0].id;
  await source.work(sam, 'act-7', 2);
  file = await source.backUp();
  target = await new Tablet().launch();
  await target.settle();
});

describe('is refused with the reason, and changes nothing:', () => {
  async function reasonFor(text: string, bytes = text.length) {
    const before = target.everyByte();
    const result = await target.store.backups.inspect({
      bytes,
      readText: async () => text,
    });
    await target.settle();
    expect(target.everyByte()).toBe(before);
    return result.status === 'refused' ? result.reason : result.status;
  }
  const withLines = (change: (lines: string[]) => string[]) => {
    const [header, ...rest] = file.trim().split('\n');
    const lines = change(rest.slice(0, -1));
    return [header, ...lines, `{"lines":${lines.length}}`].join('\n');
  };

  test.each([
    '',
    'Sam,Maya\n',
    '{"app":"other","format":1}',
    '\x89PNG\r\n',
    '[]',
    'null',
  ])('the foreign file %j', async text =>
    expect(await reasonFor(text)).toBe('foreign'),
  );

  test('a file cut off anywhere', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({min: 18, max: file.length - 2}),
        async length => {
          expect(await reasonFor(file.slice(0, length))).toBe('truncated');
        },
      ),
    ));

  test('a newer file', async () => {
    expect(await reasonFor(file.replace(/"format":\d+/, '"format":99'))).toBe(
      'newer',
    );
  });

  test('an oversized file', async () => {
    expect(await reasonFor(file, BACKUP_MAX_BYTES + 1)).toBe('oversized');
  });

  test('a file of too many people', async () => {
    const crowd = withLines(lines => {
      const line = lines.find(each => each.includes('"Sam"'))!;
      return Array.from({length: BACKUP_MAX_PEOPLE + 1}, () =>
        line.replace(sam, newId()),
      );
    });
    expect(await reasonFor(crowd)).toBe('crowded');
  });

  test.each<[string, () => string]>([
    ['a line missing', () => file.replace(/\["game".*\n/, '')],
    ['a line garbled', () => file.replace('["log",', '["log",,')],
    [
      'an impossible value',
      () => file.replace('"rangeMax":120', '"rangeMax":0'),
    ],
    [
      'a sticker that names another file',
      () => file.replace('"stickers/', '"../'),
    ],
    [
      'games of nobody',
      () => withLines(lines => lines.filter(line => !line.includes('"Sam"'))),
    ],
    [
      'a result of more answers than questions',
      () => file.replace('"mul",5,1,12,2,', '"mul",5,1,12,6,'),
    ],
    [
      'more activities than a row can hold',
      () =>
        withLines(lines => {
          const line = lines.find(each => each.startsWith('["activity"'))!;
          return Array.from({length: BACKUP_MAX_ACTIVITIES + 1}, (_, at) =>
            line.replace('act-7', `act-${at}`),
          );
        }),
    ],
    ['a time that no date has', () => file.replace(/,\d{13}]/, ',1e20]')],
    ['a line without records', () => withLines(() => ['["log","device",{}]'])],
  ])('a file with %s', async (_, text) => {
    expect(await reasonFor(text())).toBe('damaged');
  });

  test('a line of any other JSON', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(
          'game',
          'log',
          'sticker',
          'profile',
          'activity',
          'attempt',
        ),
        fc.array(fc.jsonValue(), {maxLength: 3}),
        async (kind, rest) => {
          const line = JSON.stringify([kind, 'device', {}, ...rest]);
          expect(await reasonFor(withLines(() => [line]))).toBe('damaged');
        },
      ),
    ));
});
