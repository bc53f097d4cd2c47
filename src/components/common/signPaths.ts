import {dotPath} from '../teaching/drawing';

const BAR = 'M4 12h16';

/** Every language's signs on a 24-point square, to be stroked and filled. */
export const SIGN_PATHS: Record<string, string> = {
  '+': `${BAR}M12 4v16`,
  '−': BAR,
  '×': 'M6 6l12 12M18 6L6 18',
  '÷': BAR + dotPath(12, 5, 0.8) + dotPath(12, 19, 0.8),
  '·': dotPath(12, 12, 2.6),
  ':': dotPath(12, 6.5, 1.6) + dotPath(12, 17.5, 1.6),
};
