import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStored} from '../../hooks/useAppStore';
import {useScreens, type ScreenProps} from '../layout/navigation';
import {Page} from '../layout/Page';
import {FigureChooser} from './FigureChooser';

export function PickerScreen({route}: ScreenProps<'Picker'>): ReactElement {
  const {profileIds} = route.params;
  const {t} = useTranslation();
  const screens = useScreens();
  const scene = useStored(
    ({profiles}) => profiles.find(({id}) => id === profileIds[0])?.scene,
  );
  // Left under a game, the grid would be drawn again for every solved figure.
  const onTop = useIsFocused();
  const wasOnTop = useDeferredValue(onTop);
  return (
    <Page fixed title={t('rewards.picker.title')} scene={scene}>
      {(onTop || wasOnTop) && (
        <FigureChooser
          profileIds={profileIds}
          onChoose={({id}) =>
            screens.navigate('Game', {profileIds, tangramId: id})
          }
        />
      )}
    </Page>
  );
}
