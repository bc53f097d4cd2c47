import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.uuid());

/** Always `Date.toISOString()`, so two stamps compare as text. */
export const StampSchema = v.pipe(
  v.string(),
  v.length(24),
  v.isoTimestamp(),
  v.endsWith('Z'),
);

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const ColorSchema = v.pipe(v.string(), v.hexColor());

/** Bounded in code units: one emoji of a 20-character name can take 15. */
export const NameSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(300));

/** Names a bundled or outside thing, such as a figure or an activity. */
export const KeySchema = v.pipe(v.string(), v.minLength(1), v.maxLength(100));
