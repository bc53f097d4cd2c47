export type {AppStore, ProfileDraft, SavedWithGame} from './appStore';
export {
  deviceRow,
  rowChange,
  type DeviceRow,
  type RowChange,
} from './deviceRows';
export type {GamePage, PlayedGame} from './history';
export {openStore, type OpenResult, type StoreServices} from './open';
export {
  gainsOf,
  type PupilInBackup,
  type Refusal,
  type RestoreGains,
  type RestorePlan,
} from './restorePlan';
export type {OpenPlayer, SaveTrouble, StoreState, SyncStatus} from './state';
export {stickerFor} from './stickers';
