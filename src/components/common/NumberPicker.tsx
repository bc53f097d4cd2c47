import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, FONTS, RADIUS, SPACE, TOUCH_SIZE} from '../../config/tokens';
import {useSurfaceColors} from './surface';

interface NumberPickerProps {
  label: string;
  options: readonly {value: number; label: string}[];
  value: number;
  onChange(value: number): void;
}

/** The system's own picker: a wheel on iOS and a drop-down on Android. */
export function NumberPicker({
  label,
  options,
  value,
  onChange,
}: NumberPickerProps): ReactElement {
  const {edge} = useSurfaceColors('paper');
  return (
    <View style={[styles.frame, {borderColor: edge}]}>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={String(value)}
        onValueChange={picked => onChange(Number(picked))}
        dropdownIconColor={COLORS.ink}
        style={styles.picker}
        itemStyle={styles.wheel}>
        {options.map(option => (
          <Picker.Item
            key={option.value}
            value={String(option.value)}
            label={option.label}
            // Android takes the font from each item, and iOS from `itemStyle`.
            style={lettering}
          />
        ))}
      </Picker>
    </View>
  );
}

const lettering = {color: COLORS.ink, fontFamily: FONTS.bold, fontSize: 19};

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderBottomWidth: 4,
    backgroundColor: COLORS.white,
    paddingHorizontal: SPACE.xs,
  },
  picker: {
    ...lettering,
    minHeight: TOUCH_SIZE,
    paddingLeft: SPACE.sm,
    borderWidth: 0,
    borderRadius: RADIUS.sm,
    backgroundColor: 'transparent',
  },
  wheel: {...lettering, height: 108},
});
