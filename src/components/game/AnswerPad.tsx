import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import {AnswerKey} from './AnswerKey';
import {KeyRows} from './KeyRows';
import type {PanelLayout} from './panelLayout';

interface PadKeysProps {
  layout: PanelLayout;
  /** Keys are named as a hardware keyboard names them. */
  onKey(key: string): void;
}

const WIDE = [
  ['1', '2', '3', '4', '5', 'Backspace'],
  ['6', '7', '8', '9', '0', 'Enter'],
];
const TALL = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['Backspace', '0', 'Enter'],
];
/** Room for four rows of keys, which only a tablet has. */
const TALL_HEIGHT = 232;

const PadKeys = memo(function Keys({
  layout,
  onKey,
}: PadKeysProps): ReactElement {
  const {t} = useTranslation();
  const lookOf = (key: string) => {
    switch (key) {
      case 'Backspace':
        return {tone: 'quiet', icon: Delete, label: t('game.erase')} as const;
      case 'Enter':
        return {
          tone: 'sun',
          icon: Check,
          label: t('game.check'),
          silent: true,
        } as const;
      default:
        return {tone: 'sky'} as const;
    }
  };
  return (
    <KeyRows
      kind="pad"
      rows={layout.answersHeight >= TALL_HEIGHT ? TALL : WIDE}
      digits={1}
      layout={layout}
      renderKey={(key, fontSize) => (
        <AnswerKey
          value={key}
          fontSize={fontSize}
          onPress={onKey}
          {...lookOf(key)}
        />
      )}
    />
  );
});

interface AnswerPadProps extends PadKeysProps {
  shown: boolean;
}

/** Twelve keys are slow to build, so the pad hides between the questions that need it. */
export function AnswerPad({
  shown,
  layout,
  onKey,
}: AnswerPadProps): ReactElement {
  const [built, setBuilt] = useState(shown);
  if (shown && !built) {
    setBuilt(true);
  }
  // A resting finger can lift after its key has gone.
  const press = useSteadyCallback((key: string) => shown && onKey(key));
  return (
    <View style={!shown && styles.hidden}>
      {built && <PadKeys layout={layout} onKey={press} />}
    </View>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
