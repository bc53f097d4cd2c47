import type {ComponentType} from 'react';

/** An area's screens by route name. Each is handed its own route's params. */
export type ScreensFor<Routes> = {
  [Name in keyof Routes]?: ComponentType<{route: {params: Routes[Name]}}>;
};
