import Delete from 'lucide-react-native/icons/delete';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PIN_LENGTH} from '../../../config/classroom';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import {useDigitKeys} from '../../../hooks/useDigitKeys';
import {Springy} from '../../common/Springy';
import {useTone} from '../../common/tones';
import {Words} from '../../common/Words';

const KEY_ROWS = [[...'123'], [...'456'], [...'789'], ['', '0', 'Backspace']];

interface PinBoxesProps {
  digits: string;
  visible?: boolean;
}

export function PinBoxes({digits, visible}: PinBoxesProps): ReactElement {
  const {t} = useTranslation();
  const label =
    visible && digits
      ? [...digits].join(' ')
      : t('adults.pin.typed', {typed: digits.length, total: PIN_LENGTH});
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({length: PIN_LENGTH}, (_, place) => (
        <View
          key={place}
          style={[styles.box, place === digits.length && styles.nextBox]}>
          {place < digits.length &&
            (visible ? (
              <Words variant="title">{digits[place]}</Words>
            ) : (
              <View style={styles.dot} />
            ))}
        </View>
      ))}
    </View>
  );
}

interface PinPadProps {
  /** Shows the digits in place of dots. */
  visible?: boolean;
  disabled?: boolean;
  onComplete(digits: string): void;
}

/** The app's own keys, since an iPad has no keyboard of digits alone. */
export function PinPad({
  visible,
  disabled,
  onComplete,
}: PinPadProps): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('quiet');
  const [digits, setDigits] = useState('');
  // Quick fingers land two taps between renders.
  const latest = useRef('');
  const press = (key: string): void => {
    if (disabled || key === 'Enter') {
      return;
    }
    const typed =
      key === 'Backspace' ? latest.current.slice(0, -1) : latest.current + key;
    const isWhole = typed.length === PIN_LENGTH;
    latest.current = isWhole ? '' : typed;
    setDigits(latest.current);
    if (isWhole) {
      onComplete(typed);
    }
  };
  const renderKey = (key: string): ReactElement => (
    <View key={key} style={styles.cell}>
      {key !== '' && (
        <Springy
          label={key === 'Backspace' ? t('game.erase') : key}
          disabled={disabled}
          onPress={() => press(key)}
          style={[styles.key, face]}>
          {key === 'Backspace' ? (
            <Delete size={24} color={ink} strokeWidth={2.5} />
          ) : (
            <Words variant="title">{key}</Words>
          )}
        </Springy>
      )}
    </View>
  );
  return (
    <View {...useDigitKeys(press, true)} style={styles.pad}>
      <PinBoxes digits={digits} visible={visible} />
      <View style={styles.keys}>
        {KEY_ROWS.map(keys => (
          <View key={keys[1]} style={styles.row}>
            {keys.map(renderKey)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {gap: SPACE.lg, outlineWidth: 0, outlineStyle: 'solid'},
  keys: {gap: SPACE.sm, userSelect: 'none'},
  row: {flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm},
  cell: {flex: 1},
  key: {
    height: 54,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 48,
    height: 52,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: COLORS.paperShade,
    backgroundColor: COLORS.paperShade,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextBox: {borderColor: COLORS.violet},
  dot: {width: 14, height: 14, borderRadius: 7, backgroundColor: COLORS.ink},
});
