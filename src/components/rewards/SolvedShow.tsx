import BookHeart from 'lucide-react-native/icons/book-heart';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ALIVE_MS, PEEL_MS} from '../../config/rewards';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useComfort} from '../../hooks/useComfort';
import {useCues} from '../../hooks/useCues';
import {useFigureName} from '../../hooks/useFigureName';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Placement, Tangram} from '../../types/tangram';
import {Words} from '../common/Words';
import {Confetti} from './Confetti';
import {LivingFigure} from './LivingFigure';
import {PeelingSticker} from './PeelingSticker';
import {Sunburst} from './Sunburst';

interface SolvedShowProps {
  tangram: Tangram;
  placed: readonly Placement[];
  onDone(): void;
}

/** The celebration of a solved figure. It fills its parent, which may be half a phone. */
export function SolvedShow({
  tangram,
  placed,
  onDone,
}: SolvedShowProps): ReactElement {
  const {t} = useTranslation();
  const cues = useCues();
  const {reducedMotion} = useComfort();
  const figure = useFigureName()(tangram);
  const [room, measure] = useMeasuredSize();
  const [alive, setAlive] = useState(!reducedMotion);
  const finish = useSteadyCallback(onDone);
  useAnnouncement(t('rewards.show.announcement', {figure}));

  useEffect(() => {
    cues.sound('solved');
    cues.haptic('success');
  }, [cues]);
  useEffect(() => {
    const timer = alive
      ? setTimeout(() => setAlive(false), ALIVE_MS)
      : setTimeout(finish, PEEL_MS);
    return () => clearTimeout(timer);
  }, [alive, finish]);

  const size = room ? Math.min(0.74 * room.width, 0.52 * room.height) : 0;
  return (
    <View style={styles.show} onLayout={measure}>
      {room && (
        <>
          <Sunburst size={Math.min(room.width, room.height)} />
          <Words
            variant={size < 200 ? 'title' : 'hero'}
            role="heading"
            centered>
            {t(alive ? 'rewards.show.solved' : 'rewards.show.sticker')}
          </Words>
          {alive ? (
            <LivingFigure tangram={tangram} placed={placed} size={size} />
          ) : (
            <PeelingSticker placed={placed} size={size} />
          )}
          <View style={styles.album}>
            <BookHeart size={28} color={COLORS.violet} strokeWidth={2.25} />
            <Words variant="title" color={COLORS.ink}>
              {figure}
            </Words>
          </View>
          {!reducedMotion && <Confetti height={room.height} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  show: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    overflow: 'hidden',
  },
  album: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.paper,
  },
});
