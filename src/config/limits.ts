export const NAME_MAX_LENGTH = 20;
export const RANGE_LIMIT = 1000;
export const TOP_DIFFICULTY = 5;
export const TOP_TABLE = 12;
export const PLAYERS_PER_DEVICE = 2;
export const PLAYERS_PER_GAME = 6;
export const PIECE_COUNT = 7;
export const STICKER_PIXELS = 300;
