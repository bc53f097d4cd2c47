function isComposite(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Equal to `next`, but made of `previous`'s own objects wherever nothing
 * differs. A state off the wire is all new objects, and would redraw every board.
 */
export function keepUnchanged<T>(previous: unknown, next: T): T {
  if (previous === next || !isComposite(previous) || !isComposite(next)) {
    return next;
  }
  const keys = Object.keys(next);
  const merged = (Array.isArray(next) ? [] : {}) as Record<string, unknown>;
  let same = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = keepUnchanged(previous[key], next[key]);
    same &&= key in previous && merged[key] === previous[key];
  }
  return (same ? previous : merged) as T;
}
