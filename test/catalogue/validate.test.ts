import fc from 'fast-check';
import {readDraft} from '../../scripts/tangrams/draft';
import {catalogueFaults, tangramFaults} from '../../scripts/tangrams/validate';
import {TANGRAMS} from '../../src/config/catalogue';

const drawn = (id, pieces) =>
  readDraft(`shapes/${id} ${id}; ${pieces}`).figures[0];

const RIGHT_HALF = 'M N 3,1; P SW/S 3,0; S NW 2,0; T NE 4,1';
const block = drawn('block', `A NW 0,0; B SE 2,2; ${RIGHT_HALF}; Q NW 3,0`);
const withSquareAt = place =>
  drawn('moved', `A NW 0,0; B SE 2,2; ${RIGHT_HALF}; Q NW ${place}`);
const withFirstTarget = change => ({
  ...block,
  targets: [{...block.targets[0], ...change}, ...block.targets.slice(1)],
});

describe('any tangram', () => {
  it.each([
    ['shared sides', block],
    ['parts that meet at a point', withSquareAt('4,2')],
    [
      'a hole',
      drawn(
        'ring',
        'A NW 0,0; B NE 4,0; M N 1,1; Q NW 2,1; P E/SE 0,2; S SW 0,0; T SE 4,0',
      ),
    ],
  ])('may have %s', (_, figure) => {
    expect(tangramFaults(figure)).toEqual([]);
  });

  it.each([
    ['is not a record', null, /^figure: /],
    [
      'has six pieces',
      {...block, targets: block.targets.slice(1)},
      /^targets: /,
    ],
    ['turns by 30°', withFirstTarget({rotation: 30}), /^targets\.0\.rotation/],
    [
      'has the wrong pieces',
      withFirstTarget({piece: 'medTri'}),
      /needs 2 bigTri but has 1/,
    ],
    ['overlaps a little', withSquareAt('2.999,0'), /square .* overlap/],
    [
      'hides one piece in another',
      withSquareAt('0,0'),
      /bigTri .* square .* overlap/,
    ],
    ['has a stray piece', withSquareAt('4.001,1'), /not connected.* square/],
  ])('is refused when it %s', (_, figure, fault) => {
    expect(tangramFaults(figure)[0]).toMatch(fault);
  });

  it('stays valid when written to six decimals', () => {
    const rounded = TANGRAMS.map(figure => ({
      ...figure,
      targets: figure.targets.map(target => ({
        ...target,
        x: Number(target.x.toFixed(6)),
        y: Number(target.y.toFixed(6)),
      })),
    }));
    expect(rounded.flatMap(tangramFaults)).toEqual([]);
  });
});

describe('a bundled figure', () => {
  it('may not have a hairline gap', () => {
    const cracked = withSquareAt('3.05,0');
    expect(tangramFaults(cracked)).toEqual([]);
    expect(catalogueFaults([cracked])[0]).toMatch(/^moved: hairline gap/);
    expect(catalogueFaults([withSquareAt('3.5,0')])).toEqual([]);
  });

  it.each([
    [{id: 'block'}, 'block: has the same id as block'],
    [{name: 'BLOCK '}, 'moved: has the same name as block'],
    [{id: 'Big Cat'}, 'Big Cat: needs a kebab-case id'],
    [{name: ' '}, 'moved: needs a name'],
  ])('may not have %j', (change, fault) => {
    const other = {...withSquareAt('4,1'), ...change};
    expect(catalogueFaults([block, other])).toEqual([fault]);
  });

  it('may not be the same silhouette filled another way', () => {
    const refilled = drawn(
      'copy',
      `A NE 6,0; B SW 4,2; ${RIGHT_HALF}; Q NW 3,0`,
    );
    expect(catalogueFaults([block, refilled])).toEqual([
      'copy: has the same silhouette as block',
    ]);
  });

  it('may not be a moved, turned or mirrored copy', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...TANGRAMS),
        fc.nat(7),
        fc.boolean(),
        fc.double({min: -9, max: 9, noNaN: true}),
        (figure, eighths, mirrored, shift) => {
          const side = mirrored ? -1 : 1;
          const cos = Math.cos((eighths * Math.PI) / 4);
          const sin = Math.sin((eighths * Math.PI) / 4);
          const targets = figure.targets.map(
            ({piece, x, y, rotation, flipped}) => ({
              piece,
              x: side * x * cos - y * sin + shift,
              y: side * x * sin + y * cos - shift,
              rotation: side * rotation + eighths * 45,
              flipped: flipped !== mirrored,
            }),
          );
          const copy = {...figure, id: 'copy', name: 'Copy', targets};
          expect(catalogueFaults([figure, copy])).toEqual([
            `copy: has the same silhouette as ${figure.id}`,
          ]);
        },
      ),
      {seed: 7, numRuns: 100},
    );
  });
});
