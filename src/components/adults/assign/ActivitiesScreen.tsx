import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ACTIVITIES_ROW} from '../../../classroom/rows';
import {ACTIVITIES_PER_PAGE} from '../../../config/classroom';
import {useDeviceRow} from '../../../hooks/useDeviceRow';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {EmptyState} from '../../common/EmptyState';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {fitTiles, TILE_GAP} from '../../layout/fitTiles';
import {useScreens} from '../../layout/navigation';
import {Page, PAGE_GUTTER, PAGE_MAX_WIDTH} from '../../layout/Page';
import {Unready} from '../../progress/Unready';
import {ActivityTile} from '../ActivityTile';

const LEAST_TILE_WIDTH = 320;

export function ActivitiesScreen(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const kept = useDeviceRow(ACTIVITIES_ROW);
  const [limit, setLimit] = useState(ACTIVITIES_PER_PAGE);
  const pageWidth = Math.min(useScreenSize().width, PAGE_MAX_WIDTH);
  const {width} = fitTiles(pageWidth - 2 * PAGE_GUTTER, LEAST_TILE_WIDTH);
  const activities = kept.value ?? [];
  return (
    <Page
      title={t('adults.tools.activities')}
      footer={
        <Pill
          big
          tone="sun"
          icon={Plus}
          label={t('adults.assign.new')}
          onPress={() => screens.navigate('NewActivity')}
        />
      }>
      <Unready read={kept} failure={t('adults.unreadable')} />
      {kept.status === 'ready' && activities.length === 0 && (
        <EmptyState
          pose="point"
          title={t('adults.assign.none')}
          message={t('adults.assign.about')}
        />
      )}
      {activities.length > 0 && (
        <>
          <Words soft>{t('adults.assign.listHint')}</Words>
          <View style={styles.tiles}>
            {activities.slice(0, limit).map(activity => (
              <ActivityTile
                key={activity.id}
                activity={activity}
                width={width}
                onPress={() => screens.navigate('ActivityResults', {activity})}
              />
            ))}
          </View>
        </>
      )}
      {activities.length > limit && (
        <Pill
          label={t('adults.assign.older')}
          onPress={() => setLimit(limit + ACTIVITIES_PER_PAGE)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
});
