import {readFileSync} from 'node:fs';
import {readDraft} from '../../scripts/tangrams/draft';
import {findTangram} from '../../src/config/catalogue';

const [example] = /^animals\/cat[^`]+/m.exec(
  readFileSync('docs/tangrams.md', 'utf8'),
);

describe('a draft', () => {
  it('draws the bundled cat from the example in the docs', () => {
    const cat = findTangram('cat');
    const targets = cat.targets.map(target => ({
      ...target,
      x: expect.closeTo(target.x, 6),
      y: expect.closeTo(target.y, 6),
    }));
    expect(readDraft(example)).toEqual({
      figures: [{...cat, targets}],
      faults: [],
    });
  });

  it('reads the same as a Windows editor saves it', () => {
    const saved = `\uFEFF${example.replace(/\n/g, '\r\n')}`;
    expect(readDraft(saved)).toEqual(readDraft(example));
  });

  it('adds offsets written with √2', () => {
    const [cat] = readDraft(example.replace('B.se', 'Q.s:2r-1,-h+.5')).figures;
    const tail = cat.targets.find(({piece}) => piece === 'parallelogram');
    expect(tail.x).toBeCloseTo(2 * Math.SQRT2 - 1, 9);
    expect(tail.y).toBeCloseTo(0.5 - Math.SQRT1_2, 9);
  });

  it.each([
    ['Q S 0,0', 'Q UP 0,0', '"UP" is not a compass direction'],
    ['Q S 0,0', 'Q S 0,', '"" is not a length'],
    ['Q S 0,0', 'Q S 0', '"0" is not a point'],
    ['Q S 0,0', 'Q S A.n', 'A is used before it is drawn'],
    ['T W Q.n', 'S W Q.n', 'S is drawn twice'],
    ['T W Q.n', '', 'T is missing'],
    ['NE/E', 'N/E', 'P needs two directions 45° apart'],
  ])('explains "%s" mistyped as "%s", and reads on', (right, wrong, fault) => {
    const {figures, faults} = readDraft(
      example.replace(right, wrong) + example,
    );
    expect(faults).toEqual([
      expect.stringContaining(`animals/cat Cat: ${fault}`),
    ]);
    expect(figures).toHaveLength(1);
  });
});
