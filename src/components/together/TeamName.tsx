import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE, TYPE} from '../../config/tokens';
import type {GameTeam} from '../../game';
import {teamNameOf} from '../../network/roomTeams';
import {useSurfaceColors} from '../common/surface';
import {Words} from '../common/Words';

interface TeamNameProps {
  team: GameTeam;
  variant?: keyof typeof TYPE;
}

/** No text lies on the colour, which another device may have chosen. */
export function TeamName({
  team,
  variant = 'caption',
}: TeamNameProps): ReactElement {
  const {t} = useTranslation();
  const {text} = useSurfaceColors();
  return (
    <View style={styles.row}>
      <View>
        <Flag
          size={TYPE[variant].fontSize + 4}
          color={text}
          fill={team.color}
          strokeWidth={1.5}
        />
      </View>
      <Words variant={variant} numberOfLines={2} style={styles.name}>
        {teamNameOf(t, team)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  name: {flexShrink: 1},
});
