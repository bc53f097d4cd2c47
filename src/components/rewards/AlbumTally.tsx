import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TANGRAMS} from '../../config/catalogue';
import {RADIUS, SPACE} from '../../config/tokens';
import {Card} from '../common/Card';
import {Meter} from '../common/Meter';
import {Words} from '../common/Words';
import {PAGE_GUTTER} from '../layout/Page';
import {TangramCat} from '../scenery/TangramCat';

interface AlbumTallyProps {
  collected: number;
}

export function AlbumTally({collected}: AlbumTallyProps): ReactElement {
  const {t} = useTranslation();
  const total = TANGRAMS.length;
  return (
    <Card style={styles.tally}>
      <TangramCat pose={collected > 0 ? 'cheer' : 'point'} size={60} />
      <View style={styles.words}>
        {collected > 0 ? (
          <>
            <Words variant="heading">
              {t('rewards.album.collected', {collected, total})}
            </Words>
            <Meter share={collected / total} />
          </>
        ) : (
          <Words>{t('rewards.album.empty')}</Words>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: PAGE_GUTTER,
    marginBottom: SPACE.sm,
    padding: SPACE.xs,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.md,
  },
  words: {flex: 1, gap: 6},
});
