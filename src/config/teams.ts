/** Each is light enough for ink text, and bright on every scene. */
export const TEAM_COLORS = {
  red: '#FF9482',
  blue: '#6CCBFF',
  green: '#5FE0A8',
  yellow: '#FFC83D',
  purple: '#C6A8FF',
  pink: '#FFA8D6',
} as const;
