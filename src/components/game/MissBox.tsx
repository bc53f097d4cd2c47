import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {writtenStep} from '../../i18n/mathWords';
import type {Question} from '../../types/question';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {MissPicture} from '../teaching/MissPicture';
import type {PanelLayout} from './panelLayout';

interface MissBoxProps {
  question: Question;
  given: number;
  /** One of several misses that came too fast to have been thought about. */
  hasty: boolean;
  layout: PanelLayout;
}

/** The largest caption that fits on one line, from each width of the box. */
const CAPTIONS = [
  {from: 460, variant: 'heading', height: 32},
  {from: 370, variant: 'strong', height: 26},
  {from: 0, variant: 'caption', height: 22},
] as const;

/** After a miss: the child's number, a kind word and the fact as a picture, where the answers were. */
export function MissBox({
  question,
  given,
  hasty,
  layout,
}: MissBoxProps): ReactElement {
  const {t} = useTranslation();
  const {deskWidth, answersHeight} = layout;
  const {variant, height} = CAPTIONS.find(({from}) => deskWidth >= from)!;
  const margin = Math.round(answersHeight * 0.11);
  const {firstStep, operandA} = question;
  // The picture shows the second step, which starts from the first one's result.
  const lead = firstStep
    ? t('teaching.firstStep', {
        step: `${writtenStep(t, firstStep)} = ${operandA}`,
      })
    : t('game.miss');
  return (
    <Card paper style={[styles.box, {height: answersHeight}]}>
      <View style={[styles.caption, {height}]}>
        <Words variant={variant} allowFontScaling={false} style={styles.given}>
          {t('game.given', {given})}
        </Words>
        <Words
          variant={variant}
          color={COLORS.amber}
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.lead}>
          {hasty ? t('game.takeYourTime') : lead}
        </Words>
      </View>
      <MissPicture
        question={question}
        width={deskWidth - 2 * margin}
        height={answersHeight - height - margin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', padding: 0, gap: 0},
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    // The verdict's bulb hangs over this corner.
    paddingRight: SPACE.xxl,
  },
  given: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.paperShade,
  },
  lead: {flexShrink: 1},
});
