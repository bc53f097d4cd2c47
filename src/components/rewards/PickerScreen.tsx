import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TANGRAMS} from '../../config/catalogue';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {Springy} from '../common/Springy';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {FigureArt} from '../puzzle/FigureArt';

export function PickerScreen({route}: ScreenProps<'Picker'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  return (
    <Page title={t('rewards.pickerTitle')}>
      <View style={styles.grid}>
        {TANGRAMS.map(({id, name, targets}) => (
          <Springy
            key={id}
            label={name}
            style={styles.tile}
            onPress={() =>
              screens.navigate('Game', {...route.params, tangramId: id})
            }>
            <FigureArt placements={targets} look="silhouette" size={88} />
          </Springy>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  tile: {
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paper,
  },
});
