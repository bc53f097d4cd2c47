import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {resultOf} from '../../questions';
import type {Fact, Question} from '../../types/question';
import {Dialog} from '../common/Dialog';
import {MathSentence} from '../teaching/MathSentence';
import {MissPicture} from '../teaching/MissPicture';

interface FactDialogProps {
  fact: Fact;
  onClose(): void;
}

const SENTENCE_HEIGHT = 56;
const PICTURE_HEIGHT = 160;

/** A fact's picture with no clock running, to look at together. */
export function FactDialog({fact, onClose}: FactDialogProps): ReactElement {
  const {t} = useTranslation();
  const [size, measure] = useMeasuredSize();
  const question: Question = {
    ...fact,
    answer: resultOf(fact),
    format: 'sentence',
    missing: 'answer',
  };
  return (
    <Dialog title={t('progress.work.why')} onClose={onClose}>
      <View onLayout={measure} style={styles.lesson}>
        {size && (
          <>
            <MathSentence
              question={question}
              revealed
              width={size.width}
              height={SENTENCE_HEIGHT}
            />
            <MissPicture
              question={question}
              width={size.width}
              height={PICTURE_HEIGHT}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  lesson: {
    height: SENTENCE_HEIGHT + SPACE.md + PICTURE_HEIGHT,
    justifyContent: 'space-between',
  },
});
