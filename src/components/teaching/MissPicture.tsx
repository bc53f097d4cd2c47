import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../hooks/useMeasuredSize';
import {spokenFact} from '../../i18n/mathWords';
import {resultOf} from '../../questions';
import {type Picture, pictureOf} from '../../questions/picture';
import type {Fact} from '../../types/question';
import {CounterFrames} from './CounterFrames';
import {DotArray} from './DotArray';
import {EqualGroups} from './EqualGroups';
import {NumberBoxes} from './NumberBoxes';
import {NumberLine} from './NumberLine';
import {PlaceParts} from './PlaceParts';

interface MissPictureProps extends Size {
  question: Fact;
}

function described(t: TFunction, picture: Picture, fact: Fact): string {
  const numbers = {
    start: fact.operandA,
    change: fact.operandB,
    end: resultOf(fact),
  };
  switch (picture.kind) {
    case 'counters':
      return t(`teaching.picture.${picture.skill}`, numbers);
    case 'numberLine':
      return t('teaching.picture.numberLine', numbers);
    case 'array':
      return t('teaching.picture.array', {
        count: picture.rows,
        each: picture.columns * picture.unit,
      });
    case 'groups':
      return t('teaching.picture.groups', {
        count: picture.groups,
        each: picture.dots * picture.unit,
      });
    case 'boxes':
      return t('teaching.picture.groups', {
        count: picture.groups,
        each: picture.each,
      });
    case 'places':
      return t('teaching.picture.places', {
        parts: picture.parts.map(part => spokenFact(t, part)).join(' '),
        end: numbers.end,
      });
  }
}

function drawn(picture: Picture, size: Size): ReactElement {
  switch (picture.kind) {
    case 'counters':
      return <CounterFrames {...picture} {...size} />;
    case 'numberLine':
      return <NumberLine {...picture} {...size} />;
    case 'array':
      return <DotArray {...picture} {...size} />;
    case 'groups':
      return <EqualGroups {...picture} {...size} />;
    case 'boxes':
      return <NumberBoxes {...picture} {...size} />;
    case 'places':
      return <PlaceParts {...picture} {...size} />;
  }
}

/** Why a fact is true, drawn on paper in a box of the given size. */
export const MissPicture = memo(function FactPicture({
  question,
  width,
  height,
}: MissPictureProps): ReactElement {
  const {t} = useTranslation();
  const picture = pictureOf(question);
  return (
    <View
      accessible
      role="img"
      aria-label={described(t, picture, question)}
      style={[styles.box, {width, height}]}>
      {drawn(picture, {width, height})}
    </View>
  );
});

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
