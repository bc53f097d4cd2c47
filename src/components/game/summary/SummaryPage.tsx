import House from 'lucide-react-native/icons/house';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findTangram} from '../../../config/catalogue';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useProfile} from '../../../hooks/useAppStore';
import {RoundButton} from '../../common/RoundButton';
import {Words} from '../../common/Words';
import {Columns} from '../../layout/Columns';
import {Page} from '../../layout/Page';
import {EarnedBadges} from '../../progress/EarnedBadges';
import {GoalMeter} from '../../progress/GoalMeter';
import {AnswerReview} from './AnswerReview';
import {headlineOf} from './headline';
import {hasWon, type Outcome, type PlayerResult} from './outcome';
import {ResultCard} from './ResultCard';
import {StickerPrize, UnsolvedFigure} from './StickerPrize';
import {WinnerBanner} from './WinnerBanner';

export interface SummaryPageProps {
  outcome: Outcome;
  /** A game from the history: it has a date, and no bearing on today's goal. */
  past?: boolean;
  /** The room's next game can start at any time, so no other screen may cover it. */
  inRoom?: boolean;
  /** Shown above the results. */
  notice?: ReactNode;
  /** What to do next, kept in view. */
  actions?: ReactNode;
  onBack?(): void;
  onHome(): void;
}

export function SummaryPage({
  outcome,
  past,
  inRoom,
  notice,
  actions,
  onBack,
  onHome,
}: SummaryPageProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {game, results, teams, ownIds, stickers} = outcome;
  const tangram = findTangram(game.tangramId);
  const title = headlineOf(t, outcome);
  useAnnouncement(title);
  const nameIfShared = (id: string) =>
    ownIds.length > 1
      ? results.find(({participant}) => participant.profileId === id)?.who?.name
      : undefined;

  const figure = tangram && (
    <>
      {stickers.map(sticker => (
        <StickerPrize
          key={sticker.profileId}
          tangram={tangram}
          name={nameIfShared(sticker.profileId)}
          leadsToAlbum={!inRoom}
          {...sticker}
        />
      ))}
      {stickers.length === 0 && <UnsolvedFigure tangram={tangram} />}
    </>
  );
  const isOwn = ({participant}: PlayerResult) =>
    ownIds.includes(participant.profileId);
  const cardOf = (result: PlayerResult) => {
    const {profileId, teamId} = result.participant;
    return (
      <ResultCard
        key={profileId}
        {...result}
        team={teams.find(({id}) => id === teamId)}
        won={hasWon(game, result.participant)}>
        {!past && isOwn(result) && <GoalMeter profileId={profileId} />}
      </ResultCard>
    );
  };
  const ownCards = results.filter(isOwn).map(cardOf);
  const otherCards = results.filter(result => !isOwn(result)).map(cardOf);
  const badges = ownIds.map(id => (
    <EarnedBadges key={id} profileId={id} gameId={game.id} />
  ));
  const reviews = ownIds.map(id => (
    <AnswerReview
      key={id}
      profileId={id}
      gameId={game.id}
      name={nameIfShared(id)}
    />
  ));

  return (
    <Page
      title={title}
      scene={useProfile(ownIds[0])?.scene}
      actions={
        <RoundButton icon={House} label={t('common.home')} onPress={onHome} />
      }
      footer={actions}
      onBack={onBack}>
      {notice}
      {past && (
        <Words soft>
          {new Date(game.startedAt).toLocaleDateString(i18n.language, {
            weekday: 'long',
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          })}
        </Words>
      )}
      <Columns
        first={
          results.length > 1 ? (
            <>
              <WinnerBanner outcome={outcome} />
              {ownCards}
              {figure}
            </>
          ) : (
            <>
              {figure}
              {ownCards}
            </>
          )
        }
        second={
          <>
            {badges}
            {otherCards}
            {reviews}
          </>
        }
      />
    </Page>
  );
}
