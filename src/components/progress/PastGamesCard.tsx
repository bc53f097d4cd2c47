import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAMES_PER_PAGE} from '../../config/storage';
import {SPACE} from '../../config/tokens';
import {usePastGames} from '../../hooks/usePastGames';
import {wasPlayed} from '../../progress';
import {Card} from '../common/Card';
import {Pill} from '../common/Pill';
import {PastGameRow} from './PastGameRow';
import {Unready} from './Unready';

interface PastGamesCardProps {
  profileId: string;
}

const GAMES_AT_FIRST = 5;

export function PastGamesCard({profileId}: PastGamesCardProps): ReactElement {
  const {t} = useTranslation();
  const [wanted, setWanted] = useState(GAMES_AT_FIRST);
  const past = usePastGames(profileId);
  const {games = [], loadMore} = past.value ?? {};
  const played = games.filter(wasPlayed);
  const showMore = () => {
    setWanted(wanted + GAMES_PER_PAGE);
    loadMore?.();
  };
  return (
    <Card paper icon={Clock} title={t('progress.games.title')}>
      <View style={styles.games}>
        <Unready read={past} failure={t('progress.games.unreadable')} />
        {played.slice(0, wanted).map(record => (
          <PastGameRow key={record.game.id} record={record} />
        ))}
      </View>
      {(played.length > wanted || loadMore) && (
        <Pill label={t('progress.games.more')} onPress={showMore} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({games: {gap: SPACE.sm}});
