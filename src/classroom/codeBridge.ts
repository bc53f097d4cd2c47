import type {ClassroomBridge} from '../services/classroom';
import {activityInCode} from './activityCode';

/**
 * The app's own bridge. A code is its own activity, and its results are the
 * attempts on this device, so they go nowhere. Other ids are the provider's.
 */
export function codeBridge(provider?: ClassroomBridge): ClassroomBridge {
  const providerOf = (id: string) =>
    activityInCode(id) ? undefined : provider;
  return {
    getActivity: async id => activityInCode(id) ?? provider?.getActivity(id),
    reportProgress: async (id, ...report) =>
      providerOf(id)?.reportProgress(id, ...report),
    reportScore: async (id, ...report) =>
      providerOf(id)?.reportScore(id, ...report),
  };
}
