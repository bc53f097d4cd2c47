import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AnswerKey} from './AnswerKey';
import {KeyRows} from './KeyRows';
import type {PanelLayout} from './panelLayout';

interface AnswerPadProps {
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

export const AnswerPad = memo(function Pad({
  layout,
  onKey,
}: AnswerPadProps): ReactElement {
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
          key={key}
          value={key}
          fontSize={fontSize}
          onPress={onKey}
          {...lookOf(key)}
        />
      )}
    />
  );
});
