import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../../config/tokens';
import type {Profile} from '../../types/profile';
import {ChosenMark} from '../common/ChosenMark';
import {SnugWords} from '../common/SnugWords';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Portrait} from './Portrait';
import {TileTag, type Tag} from './TileTag';

interface ProfileTileProps {
  profile: Profile;
  width: number;
  chosen?: boolean;
  tagsOf?(profile: Profile): Tag[];
  onPress(profile: Profile): void;
}

const MEDIUM_TILE = 130;
const LARGE_TILE = 200;

function nameSize(width: number): 'strong' | 'heading' | 'title' {
  if (width > LARGE_TILE) {
    return 'title';
  }
  return width > MEDIUM_TILE ? 'heading' : 'strong';
}

export const ProfileTile = memo(function Tile({
  profile,
  width,
  chosen,
  tagsOf,
  onPress,
}: ProfileTileProps): ReactElement {
  const {face, ink} = useTone(chosen ? 'lilac' : 'quiet');
  const tags = tagsOf?.(profile);
  return (
    <Springy
      label={profile.name}
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      accessibilityValue={{text: tags?.map(({text}) => text).join(', ')}}
      onPress={() => onPress(profile)}
      style={[styles.tile, face, {width}]}>
      <Portrait
        avatar={profile.avatar}
        size={Math.round(width * (width > LARGE_TILE ? 0.7 : 0.6))}
      />
      <SnugWords
        room={width - SPACE.md}
        variant={nameSize(width)}
        color={ink}
        centered
        style={styles.name}>
        {profile.name}
      </SnugWords>
      {tags?.map((tag, place) => (
        <TileTag key={place} {...tag} />
      ))}
      {chosen && <ChosenMark />}
    </Springy>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.lg,
  },
  name: {marginTop: 2},
});
