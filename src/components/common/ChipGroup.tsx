import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';

interface ChipGroupProps extends FieldProps {
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled, wrapping row of chips. */
export function ChipGroup({
  role = 'radiogroup',
  children,
  ...field
}: ChipGroupProps): ReactElement {
  return (
    <Field {...field}>
      <View role={role} aria-label={field.label} style={styles.chips}>
        {children}
      </View>
    </Field>
  );
}

interface OneChoiceProps<Value> extends FieldProps {
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function OneChoice<Value>({
  options,
  value,
  onChange,
  ...field
}: OneChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup {...field}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  // They grow to fill the row, so little padding keeps more of them on one.
  option: {flexGrow: 1, paddingHorizontal: 6},
});
