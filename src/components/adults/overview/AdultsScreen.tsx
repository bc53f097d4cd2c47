import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasPin} from '../../../classroom/gate';
import {useGate, useHasPin} from '../../../hooks/useAdultGate';
import {useStored} from '../../../hooks/useAppStore';
import {useSummaries} from '../../../hooks/usePlayer';
import {Notice} from '../../common/Notice';
import {RoundButton} from '../../common/RoundButton';
import {Columns, useTwoColumns} from '../../layout/Columns';
import {useScreens, type ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {NewPinDialog} from '../pin/NewPinDialog';
import {DeviceCard} from './DeviceCard';
import {MissedFactsCard} from './MissedFactsCard';
import {ToolTiles} from './ToolTiles';
import {WeekCard} from './WeekCard';

/** About as tall as the cards beside it. */
const SHORT_LIST = 10;

export function AdultsScreen({
  route: {params},
}: ScreenProps<'Adults'>): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const gate = useGate();
  const canLock = useHasPin();
  const summaries = useSummaries();
  const pupilCount = useStored(state => state.profiles.length);
  // A class takes the whole width, so that most of it shows at a glance.
  const isBroad = useTwoColumns() && pupilCount > SHORT_LIST;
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
  const week = <WeekCard summaries={summaries} broad={isBroad} />;
  const facts = summaries.value && (
    <MissedFactsCard summaries={summaries.value} />
  );
  const device = <DeviceCard onChoosePin={() => setChoosingPin(true)} />;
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
      {isBroad ? (
        <>
          {week}
          <Columns first={device} second={facts} />
        </>
      ) : (
        <Columns
          first={week}
          second={
            <>
              {facts}
              {device}
            </>
          }
        />
      )}
      {choosingPin && <NewPinDialog onClose={() => setChoosingPin(false)} />}
    </Page>
  );
}
