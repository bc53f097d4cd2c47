import {portraitMarks} from '../../src/components/profile/avatar/portraitMarks';
import {
  ACCESSORIES,
  FACE_SHAPES,
  HAIR_COLORS,
  HAIRSTYLES,
  SKIN_TONES,
} from '../../src/config/avatars';

const plain = {
  shape: 0,
  skin: 0,
  hair: 0,
  color: HAIR_COLORS.black,
  accessory: 0,
};

test.each([
  ['shape', 4, [...FACE_SHAPES.keys()]],
  ['skin', 8, [...SKIN_TONES.keys()]],
  ['hair', 12, [...HAIRSTYLES.keys()]],
  ['color', 10, Object.values(HAIR_COLORS)],
  ['accessory', 10, [...ACCESSORIES.keys()]],
])(
  '%s has at least %i choices, and no two look alike',
  (part, least, values) => {
    const drawings = values.map(value =>
      JSON.stringify(portraitMarks({...plain, [part]: value})),
    );
    expect(values.length).toBeGreaterThanOrEqual(least);
    expect(new Set(drawings).size).toBe(values.length);
  },
);
