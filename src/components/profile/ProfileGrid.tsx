import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Profile} from '../../types/profile';
import {fitTiles, TILE_GAP} from '../layout/fitTiles';
import {PAGE_GUTTER, PAGE_MAX_WIDTH} from '../layout/Page';
import {ProfileTile} from './ProfileTile';
import type {Tag} from './TileTag';

interface ProfileGridProps {
  profiles: readonly Profile[];
  /** Turns the tiles into checkboxes. */
  chosenIds?: readonly string[];
  /** Labels under a name. */
  tagsOf?(profile: Profile): Tag[];
  onPress(profile: Profile): void;
}

/** Up to this many profiles are a family, and get large tiles. */
export const FAMILY_SIZE = 4;

/** On a tablet, a few tiles grow to about this width. */
const ROOMY_TILE = 190;

export function ProfileGrid({
  profiles,
  chosenIds,
  tagsOf,
  onPress,
}: ProfileGridProps): ReactElement {
  const screen = useScreenSize();
  // Right for a full page, which spares Home a second layout.
  const [width, measure] = useMeasuredWidth(
    Math.min(screen.width, PAGE_MAX_WIDTH) - 2 * PAGE_GUTTER,
  );
  const press = useSteadyCallback(onPress);
  // Three large tiles would leave one alone on a phone's second row.
  const large =
    profiles.length <= FAMILY_SIZE && (screen.tablet || profiles.length !== 3);
  const leastTile = (large ? 128 : 88) * (screen.tablet ? 1.3 : 1);
  const evenShare = Math.min(ROOMY_TILE, width / profiles.length - TILE_GAP);
  const {columns, width: tileWidth} = fitTiles(
    width,
    screen.tablet ? Math.max(leastTile, evenShare) : leastTile,
  );
  return (
    <View
      style={[styles.grid, profiles.length < columns && styles.centered]}
      onLayout={measure}>
      {profiles.map(profile => (
        <ProfileTile
          key={profile.id}
          profile={profile}
          width={tileWidth}
          chosen={chosenIds?.includes(profile.id)}
          tagsOf={tagsOf}
          onPress={press}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  centered: {justifyContent: 'center'},
});
