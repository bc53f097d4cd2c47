import type {ComponentType} from 'react';

/** A screen for every route. Each is handed its own route's params. */
export type ScreensFor<Routes> = {
  [Name in keyof Routes]: ComponentType<{route: {params: Routes[Name]}}>;
};
