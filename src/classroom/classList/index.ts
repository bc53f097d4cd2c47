export {
  initialAmendments,
  isSameName,
  newcomersIn,
  type Amendment,
  type Newcomer,
} from './newcomers';
export {readClassList, type ClassList, type Reading} from './read';
