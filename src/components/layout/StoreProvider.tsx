import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {COLORS} from '../../config/tokens';
import {AppStoreContext} from '../../hooks/useAppStore';
import {useOpenedStore} from '../../hooks/useOpenedStore';
import {useServices} from '../../hooks/useServices';
import {Pill} from '../common/Pill';
import {Apology} from './Apology';

/** Shows no screen that could write until the stored data has been read. */
export function StoreProvider({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const opening = useOpenedStore(useServices());
  if (opening.status === 'ready') {
    return <AppStoreContext value={opening.store}>{children}</AppStoreContext>;
  }
  if (opening.status === 'loading') {
    return (
      <ActivityIndicator
        size="large"
        color={COLORS.sun}
        aria-label={t('common.loading')}
        style={styles.loading}
      />
    );
  }
  return (
    <Apology
      title={t(`common.${opening.status}.title`)}
      message={t(`common.${opening.status}.message`)}>
      {opening.status === 'unreadable' && (
        <Pill
          big
          tone="sun"
          icon={RefreshCw}
          label={t('common.tryAgain')}
          onPress={opening.retry}
        />
      )}
    </Apology>
  );
}

const styles = StyleSheet.create({
  loading: {flex: 1, backgroundColor: COLORS.dusk},
});
