import {answeredOn} from '../progress';
import {useStored} from './useAppStore';
import {useToday} from './useToday';

export interface DailyGoal {
  answered: number;
  goal: number;
}

/** Live. Undefined for a player who has no goal. */
export function useDailyGoal(profileId: string): DailyGoal | undefined {
  const today = useToday();
  const goal = useStored(
    ({profiles}) => profiles.find(({id}) => id === profileId)?.dailyGoal,
  );
  const answered = useStored(({totals}) =>
    goal && totals[profileId] ? answeredOn(totals[profileId], today) : 0,
  );
  return goal ? {answered, goal} : undefined;
}
