const PREFIX = 'piecewise://activity/';
const LINK = new RegExp(`^${PREFIX}([^/?#]+)`, 'i');

export function linkTo(activityId: string): string {
  return PREFIX + encodeURIComponent(activityId);
}

/** The code or id in an activity's link. Any other link gives undefined. */
export function codeInLink(url: string): string | undefined {
  const code = LINK.exec(url.trim())?.[1];
  try {
    return code && decodeURIComponent(code);
  } catch {
    // A link cut off in the middle of an escape is then shown as a typo.
    return code;
  }
}
