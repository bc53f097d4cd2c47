import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TOUCH_SIZE} from '../../config/tokens';
import type {PanelLayout} from './panelLayout';

interface KeyRowsProps {
  kind: 'options' | 'pad';
  rows: readonly (readonly string[])[];
  /** The most digits that any one key shows. */
  digits: number;
  layout: PanelLayout;
  renderKey(value: string, fontSize: number): ReactElement;
}

/** The widest digit of the app's font, as a share of the font size. */
const DIGIT_WIDTH = 0.62;

/** Equal keys that fill the answer box. New values take over the keys that are there. */
export function KeyRows({
  kind,
  rows,
  digits,
  layout,
  renderKey,
}: KeyRowsProps): ReactElement {
  const {t} = useTranslation();
  const {deskWidth, answersHeight} = layout;
  const columns = rows[0].length;
  const gap = Math.min(
    layout.gap,
    (deskWidth - columns * TOUCH_SIZE) / (columns - 1),
  );
  const fontSize = Math.floor(
    Math.min(
      (0.52 * answersHeight) / rows.length,
      deskWidth / columns / (digits * DIGIT_WIDTH + 1.2),
      56,
    ),
  );
  return (
    <View
      role="group"
      aria-label={t(`game.${kind}`)}
      testID={kind}
      style={{height: answersHeight, gap}}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, {gap}]}>
          {row.map((value, place) => (
            <Fragment key={place}>{renderKey(value, fontSize)}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flex: 1, flexDirection: 'row'}});
