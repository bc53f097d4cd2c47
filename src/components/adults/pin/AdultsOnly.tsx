import KeyRound from 'lucide-react-native/icons/key-round';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAdultLock, useGate} from '../../../hooks/useAdultGate';
import {EmptyState} from '../../common/EmptyState';
import {Pill} from '../../common/Pill';
import {HiddenContext} from '../../common/useDialogTurn';
import {useScreens} from '../../layout/navigation';
import {Page} from '../../layout/Page';

function LockedPage(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const gate = useGate();
  return (
    <Page title={t('home.adults')} onBack={() => screens.popToTop()}>
      <EmptyState
        pose="rest"
        title={t('adults.pin.locked')}
        message={t('adults.pin.lockedHint')}>
        <Pill
          big
          tone="sun"
          icon={KeyRound}
          label={t('adults.pin.enter')}
          onPress={() => gate.ask(() => {})}
        />
      </EmptyState>
    </Page>
  );
}

/** Hides a screen while the gate is locked. It stays mounted, so no typing is lost. */
export function AdultsOnly({children}: PropsWithChildren): ReactElement {
  const gate = useGate();
  const locked = useAdultLock();
  const noteTouch = (): boolean => {
    gate.keepOpen();
    return false;
  };
  return (
    <>
      <View
        onStartShouldSetResponderCapture={noteTouch}
        style={locked ? styles.hidden : styles.shown}>
        <HiddenContext value={locked}>{children}</HiddenContext>
      </View>
      {locked && <LockedPage />}
    </>
  );
}

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});
