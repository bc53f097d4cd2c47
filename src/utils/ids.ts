import {v4, v5} from 'uuid';

export function newId(): string {
  return v4();
}

/** The same parts give the same id on every device. */
export function derivedId(...parts: string[]): string {
  return v5(`piecewise:${parts.join('/')}`, v5.URL);
}
