import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RANGE_LIMIT} from '../../config/limits';
import {SPACE} from '../../config/tokens';
import type {Level} from '../../types/profile';
import {Field} from '../common/Field';
import {NumberPicker} from '../common/NumberPicker';
import {Words} from '../common/Words';

type Range = Pick<Level, 'rangeMin' | 'rangeMax'>;

function digitsBelow(count: number): {value: number; label: string}[] {
  return Array.from({length: count}, (_, value) => ({
    value,
    label: String(value),
  }));
}

// One picker a place: a thousand items is slow on iOS, and slow to scroll anywhere.
const PLACES = [
  {name: 'hundreds', worth: 100, options: digitsBelow(RANGE_LIMIT / 100 + 1)},
  {name: 'tens', worth: 10, options: digitsBelow(10)},
  {name: 'ones', worth: 1, options: digitsBelow(10)},
] as const;

interface RangeFieldsProps {
  range: Range;
  onChange(change: Partial<Range>): void;
}

export function RangeFields({
  range,
  onChange,
}: RangeFieldsProps): ReactElement[] {
  const {t} = useTranslation();
  const backwards = range.rangeMin >= range.rangeMax;
  return (['rangeMin', 'rangeMax'] as const).map(end => (
    <Field
      key={end}
      label={t(`profile.level.${end}Is`, {value: range[end]})}
      error={
        backwards && end === 'rangeMax'
          ? t('profile.level.rangeBackwards')
          : undefined
      }>
      <View style={styles.places}>
        {PLACES.map(({name, worth, options}) => {
          const digit = Math.floor(range[end] / worth) % options.length;
          return (
            <View key={name} style={styles.place}>
              <NumberPicker
                label={t(`profile.level.${name}`, {
                  field: t(`profile.level.${end}`),
                })}
                options={options}
                value={digit}
                onChange={picked =>
                  onChange({
                    [end]: Math.min(
                      RANGE_LIMIT,
                      range[end] + (picked - digit) * worth,
                    ),
                  })
                }
              />
              <Words variant="caption" soft centered aria-hidden>
                {t(`profile.level.places.${name}`)}
              </Words>
            </View>
          );
        })}
      </View>
    </Field>
  ));
}

const styles = StyleSheet.create({
  places: {flexDirection: 'row', gap: SPACE.xs},
  place: {flex: 1},
});
