import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Profile} from '../../types/profile';
import {TILE_GAP} from '../layout/fitTiles';
import {PAGE_GUTTER, PAGE_MAX_WIDTH} from '../layout/Page';
import {fitPlayers} from './fitPlayers';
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
  const {tileWidth, rowWidth} = fitPlayers(
    profiles.length,
    width,
    screen.tablet,
  );
  return (
    <View style={styles.room} onLayout={measure}>
      {/* A point to spare, or rounding to a phone's pixels could wrap a row early. */}
      <View style={[styles.grid, {maxWidth: rowWidth + 1}]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  room: {alignItems: 'center'},
  grid: {width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
