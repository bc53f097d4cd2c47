import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {writtenStep} from '../../i18n/mathWords';
import type {Question} from '../../types/question';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {MissPicture} from '../teaching/MissPicture';
import type {PanelLayout} from './panelLayout';

interface MissBoxProps {
  question: Question;
  /** One of several misses that came too fast to have been thought about. */
  hasty: boolean;
  layout: PanelLayout;
}

const CAPTION_HEIGHT = 22;

/** After a miss: a kind word and the fact as a picture, where the answers were. */
export function MissBox({question, hasty, layout}: MissBoxProps): ReactElement {
  const {t} = useTranslation();
  const {deskWidth, answersHeight} = layout;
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
      <View style={styles.caption}>
        <Words
          variant={answersHeight > 150 ? 'strong' : 'caption'}
          color={COLORS.amber}
          numberOfLines={1}>
          {hasty ? t('game.takeYourTime') : lead}
        </Words>
      </View>
      <MissPicture
        question={question}
        width={deskWidth - 2 * margin}
        height={answersHeight - CAPTION_HEIGHT - margin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', padding: 0, gap: 0},
  caption: {height: CAPTION_HEIGHT, justifyContent: 'center'},
});
