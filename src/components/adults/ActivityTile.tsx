import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {KeptActivity} from '../../classroom/rows';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFormats} from '../../hooks/useFormats';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {ActivityHeading} from './ActivityHeading';
import {activityScope} from './wording';

interface ActivityTileProps {
  activity: KeptActivity;
  width?: number;
  onPress(): void;
}

export function ActivityTile({
  activity,
  width,
  onPress,
}: ActivityTileProps): ReactElement {
  const {t} = useTranslation();
  const {face} = useTone('quiet');
  const date = useFormats().date.format(new Date(activity.addedAt));
  const skill = t(`common.skills.${activity.skill}`);
  return (
    <Springy
      label={[skill, activityScope(t, activity), activity.id, date].join(', ')}
      onPress={onPress}
      style={[styles.tile, face, {width}]}>
      <ActivityHeading activity={activity}>
        <Words
          variant="strong"
          color={COLORS.sun}
          numberOfLines={1}
          ellipsizeMode="middle">
          {activity.id} · {date}
        </Words>
      </ActivityHeading>
    </Springy>
  );
}

const styles = StyleSheet.create({
  tile: {padding: SPACE.md, borderRadius: RADIUS.lg},
});
