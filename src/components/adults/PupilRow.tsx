import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {Profile} from '../../types/profile';
import {Springy} from '../common/Springy';
import {useSurfaceColors} from '../common/surface';
import {Words} from '../common/Words';
import {useScreens} from '../layout/navigation';
import {Portrait} from '../profile/Portrait';

interface PupilRowProps {
  profile: Profile;
  /** A line under the name. */
  detail: string;
  /** At the end of the row. */
  figure: string;
  /** From 0 to 1, drawn as a bar under the figure. */
  share?: number;
  /** Among columns, a frame shows whose figure is whose. */
  framed?: boolean;
}

/** One pupil in a list on paper. It opens their profile. */
export function PupilRow({
  profile,
  detail,
  figure,
  share,
  framed,
}: PupilRowProps): ReactElement {
  const screens = useScreens();
  const {edge} = useSurfaceColors();
  return (
    <Springy
      label={[profile.name, detail, figure].join(', ')}
      onPress={() => screens.navigate('ProfileDetail', {profileId: profile.id})}
      style={[styles.row, framed && [styles.framed, {borderColor: edge}]]}>
      <Portrait avatar={profile.avatar} size={40} />
      <View style={styles.who}>
        <Words variant="strong">{profile.name}</Words>
        <Words variant="caption" soft>
          {detail}
        </Words>
      </View>
      <View style={styles.end}>
        <Words variant="strong" style={styles.figure}>
          {figure}
        </Words>
        {share !== undefined && (
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${share * 100}%`}]} />
          </View>
        )}
      </View>
    </Springy>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: COLORS.paperShade,
  },
  framed: {
    flexGrow: 1,
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.white,
  },
  who: {flex: 1},
  end: {maxWidth: '40%', alignItems: 'flex-end', gap: SPACE.xs},
  figure: {textAlign: 'right'},
  track: {width: 72, borderRadius: 4, backgroundColor: COLORS.paperEdge},
  bar: {height: 8, borderRadius: 4, backgroundColor: COLORS.violet},
});
