import {layOutPuzzle, snapGroundOf} from '../../src/components/puzzle/layout';
import {
  CATEGORY_IDS,
  findTangram,
  TANGRAMS_BY_CATEGORY,
} from '../../src/config/catalogue';
import {
  arrangementsOf,
  boundsOf,
  centredOn,
  centroidOf,
  distanceBetween,
  judgeDrop,
  looksTheSame,
  missingKinds,
  openSlots,
  slotFilledBy,
} from '../../src/tangram';
import {oneOf, seededRandom, shuffled} from '../../src/utils/random';

/** On the smallest phone, where the tolerance is largest against the pieces. */
function reachOf({targets}) {
  const options = {toolCount: 4, leftHanded: false};
  return snapGroundOf(
    layOutPuzzle({width: 344, height: 330}, boundsOf(targets), options),
  ).reach;
}

function droppedNear(slot, farthest, random) {
  const {x, y} = centroidOf(slot);
  const angle = 2 * Math.PI * random();
  const miss = farthest * oneOf([0.999, random()], random);
  return centredOn(slot, {
    x: x + miss * Math.cos(angle),
    y: y + miss * Math.sin(angle),
  });
}

/** Past this, a drop is nearer to another slot that it fits just as well. */
function halfwayToTwin(slot, open) {
  const twins = open.filter(
    other => other !== slot && looksTheSame(other, slot),
  );
  return (
    Math.min(
      ...twins.map(twin => distanceBetween(centroidOf(twin), centroidOf(slot))),
    ) / 2
  );
}

describe.each(CATEGORY_IDS)('among the %s', category => {
  const figures = TANGRAMS_BY_CATEGORY[category];

  it('every arrangement can be laid in any order, with drops up to the tolerance', () => {
    const random = seededRandom(1);
    for (const tangram of figures) {
      const reach = reachOf(tangram);
      for (const arrangement of arrangementsOf(tangram).flatMap(way => [
        way,
        way,
        way,
      ])) {
        const placed = [];
        for (const slot of shuffled(arrangement, random)) {
          const open = openSlots(tangram, placed);
          const dropped = droppedNear(
            slot,
            Math.min(reach, halfwayToTwin(slot, open)),
            random,
          );
          expect(judgeDrop(dropped, {open, reach})).toEqual({
            outcome: 'snap',
            slot,
          });
          placed.push(slot);
        }
        expect(missingKinds(placed)).toEqual([]);
      }
    }
  });

  it('no run of accepted drops leads to a dead end', () => {
    const random = seededRandom(2);
    for (const tangram of figures.flatMap(figure => Array(5).fill(figure))) {
      const reach = reachOf(tangram);
      const placed = [];
      for (const kind of shuffled(missingKinds([]), random)) {
        const open = openSlots(tangram, placed);
        const aim = oneOf(
          open.filter(({piece}) => piece === kind),
          random,
        );
        const verdict = judgeDrop(droppedNear(aim, reach, random), {
          open,
          reach,
        });
        expect(verdict.outcome).toBe('snap');
        placed.push(verdict.slot);
      }
      expect(
        arrangementsOf(tangram).filter(way =>
          way.every(slot => placed.includes(slot)),
        ),
      ).toHaveLength(1);
    }
  });
});

describe('a placement', () => {
  const cat = findTangram('cat');
  const square = cat.targets.find(({piece}) => piece === 'square');

  it('may stand however it is written', () => {
    const rewritten = centredOn(
      {...square, rotation: square.rotation + 90},
      centroidOf(square),
    );
    expect(slotFilledBy(cat, [], rewritten)).toBe(square);
  });

  it('may not stand off its slot, or on one that is filled', () => {
    expect(
      slotFilledBy(cat, [], {...square, x: square.x + 0.01}),
    ).toBeUndefined();
    expect(slotFilledBy(cat, [square], square)).toBeUndefined();
  });
});
