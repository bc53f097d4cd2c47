import type {ReactElement} from 'react';
import {AnswerKey} from './AnswerKey';
import {KeyRows} from './KeyRows';
import type {PanelLayout} from './panelLayout';

interface AnswerOptionsProps {
  options: readonly number[];
  /** The option that was chosen and is right. */
  won?: number;
  layout: PanelLayout;
  onChoose(option: string): void;
}

/** From this width, two options to a row would look stretched. */
const ONE_ROW_WIDTH = 560;

export function AnswerOptions({
  options,
  won,
  layout,
  onChoose,
}: AnswerOptionsProps): ReactElement {
  const texts = options.map(String);
  return (
    <KeyRows
      kind="options"
      rows={
        layout.deskWidth >= ONE_ROW_WIDTH
          ? [texts]
          : [texts.slice(0, 2), texts.slice(2)]
      }
      digits={Math.max(...texts.map(text => text.length))}
      layout={layout}
      renderKey={(value, fontSize) => (
        <AnswerKey
          silent
          // Or a finger that rests on a key would answer the next question.
          untouchable={won !== undefined}
          value={value}
          tone={Number(value) === won ? 'mint' : 'sky'}
          fontSize={fontSize}
          onPress={onChoose}
        />
      )}
    />
  );
}
