import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {Parting} from '../../network/guest';
import {EmptyState} from '../common/EmptyState';
import {Pill} from '../common/Pill';
import {useScreens} from '../layout/navigation';
import {Page} from '../layout/Page';
import {WifiGate} from './WifiGate';

interface DoorstepProps {
  /** Absent while the host has yet to answer. */
  parting?: Parting;
  onTryAgain(): void;
}

/** Outside a room: on the way in, or told why not. */
export function Doorstep({parting, onTryAgain}: DoorstepProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const title = t('home.joinGame');
  const headline = parting
    ? t(`together.parting.${parting}.title`)
    : t('together.guest.joining');
  const isFinal = parting === 'removed' || parting === 'closed';
  useAnnouncement(headline);

  const footer = parting && (
    <>
      {!isFinal && (
        <Pill
          big
          tone="sun"
          icon={RotateCcw}
          label={t('common.tryAgain')}
          onPress={onTryAgain}
        />
      )}
      <Pill
        tone={isFinal ? 'sun' : 'quiet'}
        icon={Search}
        label={t('together.guest.otherGame')}
        onPress={() => screens.popTo('Join')}
      />
    </>
  );
  return (
    <WifiGate title={title}>
      {() => (
        <Page title={title} footer={footer}>
          <EmptyState
            pose={parting ? 'think' : 'greet'}
            title={headline}
            message={parting && t(`together.parting.${parting}.message`)}
          />
        </Page>
      )}
    </WifiGate>
  );
}
