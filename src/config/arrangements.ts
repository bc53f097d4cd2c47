import animals from './arrangements/animals.json';
import birds from './arrangements/birds.json';
import sea from './arrangements/sea.json';
import people from './arrangements/people.json';
import vehicles from './arrangements/vehicles.json';
import buildings from './arrangements/buildings.json';
import nature from './arrangements/nature.json';
import things from './arrangements/things.json';
import letters from './arrangements/letters.json';
import shapes from './arrangements/shapes.json';
import type {CategoryId} from './catalogue';

type PackedById = Partial<Record<string, string>>;

/**
 * Each figure's arrangements other than its stored one, by category and id.
 * `npm run tangrams:bundle` writes the files.
 */
export const OTHER_ARRANGEMENTS: Partial<Record<string, PackedById>> = {
  animals,
  birds,
  sea,
  people,
  vehicles,
  buildings,
  nature,
  things,
  letters,
  shapes,
} satisfies Record<CategoryId, PackedById>;
