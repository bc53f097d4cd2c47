import type {QuestionSettings} from '../../questions';
import type {RowChange} from '../../storage';
import type {QuestionLog} from '../../types/question';

/** Set questions, such as a classroom activity's, in place of a player's own. */
export interface Assignment {
  settings: QuestionSettings;
  /** Shown in the bar, such as "4 of 10". */
  progressLabel: string;
  /**
   * The set questions are over. The child may finish the puzzle, and is asked
   * more, without `onAnswer`, only while pieces are missing.
   */
  over: boolean;
  /** Hears an answer before the match does. Rows it returns are saved with it. */
  onAnswer(log: QuestionLog): RowChange[] | undefined;
}
