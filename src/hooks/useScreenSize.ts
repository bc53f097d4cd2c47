import {useWindowDimensions} from 'react-native';

export interface ScreenSize {
  width: number;
  height: number;
  tablet: boolean;
  landscape: boolean;
}

/** Phones stay portrait, so any window this wide is a tablet’s. */
const TABLET_WIDTH = 600;

export function useScreenSize(): ScreenSize {
  const {width, height} = useWindowDimensions();
  return {
    width,
    height,
    tablet: width >= TABLET_WIDTH,
    landscape: width > height,
  };
}
