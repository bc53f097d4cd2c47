import type {Tangram} from '../types/tangram';
import animals from './tangrams/animals.json';
import birds from './tangrams/birds.json';
import sea from './tangrams/sea.json';
import people from './tangrams/people.json';
import vehicles from './tangrams/vehicles.json';
import buildings from './tangrams/buildings.json';
import nature from './tangrams/nature.json';
import things from './tangrams/things.json';
import letters from './tangrams/letters.json';
import shapes from './tangrams/shapes.json';

const FILES = {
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
};

export type CategoryId = keyof typeof FILES;

/** The tests check these files against the schema, so start-up need not. */
export const TANGRAMS_BY_CATEGORY = FILES as Record<CategoryId, Tangram[]>;

export const CATEGORY_IDS = Object.keys(FILES) as CategoryId[];

export const TANGRAMS: readonly Tangram[] =
  Object.values(TANGRAMS_BY_CATEGORY).flat();

const byId = new Map(TANGRAMS.map(tangram => [tangram.id, tangram]));

export function findTangram(id: string): Tangram | undefined {
  return byId.get(id);
}
