import Gift from 'lucide-react-native/icons/gift';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GIFT_NOTE_MS} from '../../config/timing';
import {SPACE} from '../../config/tokens';
import {playerOf, type GameState} from '../../game';
import {useCues} from '../../hooks/useCues';
import {Notice} from '../common/Notice';
import {useSide} from './side';

/** Says for a moment who has just given this player a piece. */
export function GiftNote(): ReactElement | null {
  const {t} = useTranslation();
  const {match, profile} = useSide();
  const cues = useCues();
  const [giver, setGiver] = useState<{name: string}>();

  useEffect(() => {
    const received = ({transfers}: GameState) =>
      transfers.filter(({toProfileId}) => toProfileId === profile.id);
    return match.subscribe((state, previous) => {
      const gift = received(state)[received(previous).length];
      if (gift) {
        setGiver({name: playerOf(state, gift.fromProfileId).name});
      }
    });
  }, [match, profile]);

  useEffect(() => {
    if (giver) {
      cues.sound('gift');
      const timer = setTimeout(() => setGiver(undefined), GIFT_NOTE_MS);
      return () => clearTimeout(timer);
    }
  }, [giver, cues]);

  return giver ? (
    <View style={styles.note}>
      <Notice
        kind="good"
        icon={Gift}
        message={t('game.give.received', giver)}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    top: SPACE.sm,
    width: '90%',
    maxWidth: 360,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
