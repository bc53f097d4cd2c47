import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Newcomer} from '../../../classroom/classList';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import {Springy} from '../../common/Springy';
import {useTone} from '../../common/tones';
import {Words} from '../../common/Words';

function noteOn(t: TFunction, newcomer: Newcomer): string | undefined {
  const {included, alreadyHere, faulty, hasNamesake, name, source} = newcomer;
  if (!included) {
    return t(alreadyHere ? 'adults.list.alreadyHere' : 'adults.list.leftOut');
  }
  if (faulty) {
    return t('adults.list.rename');
  }
  return hasNamesake && !name.startsWith(source) ? source : undefined;
}

interface NewcomerChipProps {
  newcomer: Newcomer;
  onPress(): void;
}

export function NewcomerChip({
  newcomer,
  onPress,
}: NewcomerChipProps): ReactElement {
  const {t} = useTranslation();
  const {name, included, faulty} = newcomer;
  const {face} = useTone(faulty ? 'coral' : 'quiet');
  const note = noteOn(t, newcomer);
  return (
    <Springy
      label={note ? `${name}, ${note}` : name}
      onPress={onPress}
      style={[styles.chip, included ? face : styles.leftOut]}>
      <Words variant="strong" soft={!included} centered>
        {name}
      </Words>
      {note !== undefined && (
        <Words variant="caption" soft={!faulty} centered>
          {note}
        </Words>
      )}
    </Springy>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 64,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  leftOut: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.paperEdge,
  },
});
