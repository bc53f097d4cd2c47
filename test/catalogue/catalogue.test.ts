import {readCategories} from '../../scripts/tangrams/categoryFiles';
import {piecesTouch} from '../../scripts/tangrams/geometry';
import {catalogueFaults, tangramFaults} from '../../scripts/tangrams/validate';
import {
  CATEGORY_IDS,
  TANGRAMS,
  TANGRAMS_BY_CATEGORY,
} from '../../src/config/catalogue';
import poses from '../../src/config/mascotPoses.json';
import {cornersOf} from '../../src/tangram/pieces';

function isConvex({targets}) {
  const pieces = targets.map(cornersOf);
  const corners = pieces.flat();
  return corners.every(a =>
    corners.every(b => {
      const middle = {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2};
      return pieces.some(piece => piecesTouch(piece, [middle]));
    }),
  );
}

describe('the catalogue', () => {
  it('has no faults', () => {
    expect(catalogueFaults(TANGRAMS)).toEqual([]);
  });

  it('bundles every category file', () => {
    expect([...readCategories().keys()].sort()).toEqual(
      [...CATEGORY_IDS].sort(),
    );
  });

  it.each(CATEGORY_IDS)('files only %s under that name', category => {
    const found = TANGRAMS_BY_CATEGORY[category].map(each => each.category);
    expect(new Set(found)).toEqual(new Set([category]));
  });

  it('has at least 168 figures in 8 categories, 120 of them pictures', () => {
    const pictures = TANGRAMS.filter(
      ({category}) => category !== 'letters' && category !== 'shapes',
    );
    expect(TANGRAMS.length).toBeGreaterThanOrEqual(168);
    expect(CATEGORY_IDS.length).toBeGreaterThanOrEqual(8);
    expect(pictures.length).toBeGreaterThanOrEqual(120);
  });

  // Only 13 exist, and no silhouette is repeated.
  it('has all 13 convex shapes', () => {
    expect(TANGRAMS_BY_CATEGORY.shapes.filter(isConvex)).toHaveLength(13);
  });
});

describe.each(Object.entries(poses))(
  'the mascot posed to %s',
  (id, targets) => {
    it('is a valid tangram', () => {
      expect(
        tangramFaults({id, name: id, category: 'mascot', targets}),
      ).toEqual([]);
    });

    it('keeps the order of its pieces, so that they can glide', () => {
      expect(targets.map(({piece}) => piece)).toEqual(
        poses.sit.map(({piece}) => piece),
      );
    });

    it('has a diamond for a head, with both ears on top', () => {
      const head = targets.find(({piece}) => piece === 'square');
      const [top] = cornersOf(head).sort((a, b) => a.y - b.y);
      expect(head.rotation % 90).toBe(45);
      for (const ear of targets.filter(({piece}) => piece === 'smallTri')) {
        expect(Math.hypot(ear.x - top.x, ear.y - top.y)).toBeCloseTo(0);
      }
    });
  },
);
