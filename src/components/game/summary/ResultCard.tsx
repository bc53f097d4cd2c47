import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import UserRound from 'lucide-react-native/icons/user-round';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import type {GameTeam} from '../../../game';
import {Card} from '../../common/Card';
import type {Icon} from '../../common/tones';
import {Words} from '../../common/Words';
import {Portrait} from '../../profile/Portrait';
import {TeamName} from '../../together/TeamName';
import type {PlayerResult} from './outcome';
import {useSeconds} from './useSeconds';

interface FigureProps {
  icon: Icon;
  color: string;
  value: string | number;
  label: string;
}

function Figure({icon: Glyph, color, value, label}: FigureProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('game.summary.figure', {label, value})}
      style={styles.figure}>
      <View style={styles.row}>
        <Glyph size={18} color={color} strokeWidth={3} />
        <Words variant="heading">{value}</Words>
      </View>
      <Words variant="caption" soft centered>
        {label}
      </Words>
    </View>
  );
}

interface ResultCardProps extends PlayerResult {
  team?: GameTeam;
  won: boolean;
  children?: ReactNode;
}

/** One player's score, right and wrong answers, and average time. */
export function ResultCard({
  participant,
  who,
  team,
  won,
  children,
}: ResultCardProps): ReactElement {
  const {t} = useTranslation();
  const seconds = useSeconds();
  const {score, correct, wrong, answerMs} = participant;
  const answered = correct + wrong;
  const name = who?.name ?? t('game.summary.friend');
  return (
    <Card
      paper
      role="group"
      aria-label={t('game.summary.resultOf', {name})}
      style={styles.card}>
      <View style={styles.heading}>
        {who ? (
          <Portrait avatar={who.avatar} size={48} />
        ) : (
          <UserRound size={48} color={COLORS.inkSoft} strokeWidth={1.5} />
        )}
        <View style={styles.who}>
          <Words variant="heading" numberOfLines={2}>
            {name}
          </Words>
          <View style={[styles.row, styles.wrapping]}>
            {won && (
              <View style={[styles.row, styles.winner]}>
                <Crown size={16} color={COLORS.ink} strokeWidth={2.5} />
                <Words variant="caption">{t('game.summary.winner')}</Words>
              </View>
            )}
            {team && <TeamName team={team} />}
          </View>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('game.points', {count: score})}
          style={styles.row}>
          <Star size={26} color={COLORS.amber} fill={COLORS.sun} />
          <Words variant="title">{score}</Words>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure
          icon={Check}
          color={COLORS.leaf}
          value={correct}
          label={t('game.summary.right', {count: correct})}
        />
        <Figure
          icon={Lightbulb}
          color={COLORS.amber}
          value={wrong}
          label={t('game.summary.wrong', {count: wrong})}
        />
        <Figure
          icon={Timer}
          color={COLORS.ocean}
          value={answered > 0 ? seconds(answerMs / answered) : '–'}
          label={t('game.summary.average')}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACE.md, gap: SPACE.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingRight: SPACE.xs,
  },
  who: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  wrapping: {flexWrap: 'wrap', columnGap: SPACE.sm},
  winner: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.sun,
  },
  figures: {flexDirection: 'row', gap: 6},
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.paperShade,
  },
});
