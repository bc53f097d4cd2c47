import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasPin} from '../../../classroom/gate';
import {useGate, useHasPin} from '../../../hooks/useAdultGate';
import {useSummaries} from '../../../hooks/usePlayer';
import {Notice} from '../../common/Notice';
import {RoundButton} from '../../common/RoundButton';
import {Columns} from '../../layout/Columns';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {NewPinDialog} from '../pin/NewPinDialog';
import {DeviceCard} from './DeviceCard';
import {MissedFactsCard} from './MissedFactsCard';
import {ToolTiles} from './ToolTiles';
import {WeekCard} from './WeekCard';

export function AdultsScreen({
  route: {params},
}: ScreenProps<'Adults'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const gate = useGate();
  const canLock = useHasPin();
  const summaries = useSummaries();
  const [choosingPin, setChoosingPin] = useState(false);

  // A class has just been pasted.
  useEffect(() => {
    setChoosingPin(
      params !== undefined && !hasPin(gate.state.getState(), Date.now()),
    );
  }, [params, gate]);

  const lockAndLeave = (): void => {
    screens.popToTop();
    gate.lock();
  };
  return (
    <Page
      title={t('home.adults')}
      actions={
        canLock && (
          <RoundButton
            icon={Lock}
            label={t('adults.pin.lock')}
            onPress={lockAndLeave}
          />
        )
      }>
      {params && (
        <Notice
          kind="good"
          icon={CircleCheck}
          message={t('adults.list.added', {count: params.added})}
        />
      )}
      <ToolTiles />
      <Columns
        first={<WeekCard summaries={summaries} />}
        second={
          <>
            {summaries.value && <MissedFactsCard summaries={summaries.value} />}
            <DeviceCard onChoosePin={() => setChoosingPin(true)} />
          </>
        }
      />
      {choosingPin && <NewPinDialog onClose={() => setChoosingPin(false)} />}
    </Page>
  );
}
