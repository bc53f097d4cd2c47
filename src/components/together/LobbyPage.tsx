import Play from 'lucide-react-native/icons/play';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useBackButton} from '../../hooks/useBackButton';
import type {Hosting} from '../../hooks/useHost';
import {canStart, type LobbySeat} from '../../network/lobby';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Page} from '../layout/Page';
import {FigureChooser} from '../rewards/FigureChooser';
import {GamePlan} from './GamePlan';
import {RoomBanner} from './RoomBanner';
import {RoomLayout} from './RoomLayout';
import {SeatList} from './SeatList';
import {TeamDialog} from './TeamDialog';
import {WifiGate} from './WifiGate';

interface LobbyPageProps extends Hosting {
  onLeave(): void;
}

export function LobbyPage({
  host,
  code,
  blocked,
  onLeave,
}: LobbyPageProps): ReactElement {
  const {t} = useTranslation();
  const lobby = useStore(host.view, view => view.lobby);
  const [choosingPuzzle, setChoosingPuzzle] = useState(false);
  const [moving, setMoving] = useState<LobbySeat>();
  const goBack = choosingPuzzle ? () => setChoosingPuzzle(false) : onLeave;
  useBackButton(goBack);

  if (choosingPuzzle) {
    return (
      <Page fixed title={t('together.players.choosePuzzle')} onBack={goBack}>
        <FigureChooser
          profileIds={host.ownIds}
          onChoose={({id}) => {
            host.choose({tangramId: id});
            goBack();
          }}
        />
      </Page>
    );
  }

  const frame = {title: t('together.lobby.title'), onBack: goBack};
  const ready = canStart(lobby);
  const footer = (
    <>
      {!ready && (
        <Words variant="caption" soft centered>
          {t('together.lobby.needTwo')}
        </Words>
      )}
      <Pill
        big
        tone="sun"
        icon={Play}
        label={t('together.lobby.start')}
        disabled={!ready}
        onPress={() => host.start()}
      />
    </>
  );
  const plan = (
    <GamePlan
      lobby={lobby}
      onChooseMode={mode => host.choose({mode})}
      onChangePuzzle={() => setChoosingPuzzle(true)}
    />
  );
  const seats = (
    <SeatList
      lobby={lobby}
      onChangeTeam={setMoving}
      onRemove={({profileId}) => host.remove(profileId)}
    />
  );

  return (
    <WifiGate {...frame}>
      {ownHost => (
        <Page {...frame} footer={footer}>
          {blocked && (
            <Notice kind="warning" message={t('together.room.blocked')} />
          )}
          <RoomLayout
            banner={
              <RoomBanner host={ownHost} code={code} seats={lobby.seats} />
            }
            plan={plan}
            seats={seats}
          />
          {moving && (
            <TeamDialog
              lobby={lobby}
              seat={moving}
              onChoose={teamId => host.moveToTeam(moving.profileId, teamId)}
              onClose={() => setMoving(undefined)}
            />
          )}
        </Page>
      )}
    </WifiGate>
  );
}
