import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../config/tokens';
import {Springy} from './Springy';
import {useSurfaceColors} from './surface';
import type {Icon} from './tones';
import {Words} from './Words';

interface ToggleRowProps {
  label: string;
  hint?: string;
  icon?: Icon;
  value: boolean;
  onChange(value: boolean): void;
}

const ICON_SIZE = 24;

/** A switch whose whole row is the target. */
export function ToggleRow({
  label,
  hint,
  icon: Glyph,
  value,
  onChange,
}: ToggleRowProps): ReactElement {
  const {soft} = useSurfaceColors();
  return (
    <Springy
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.toggle}>
      <View style={styles.row}>
        {Glyph && <Glyph size={ICON_SIZE} color={soft} strokeWidth={2.25} />}
        <Words variant="strong" style={styles.label}>
          {label}
        </Words>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob}>
            {value && <Check size={16} color={COLORS.leaf} strokeWidth={3.5} />}
          </View>
        </View>
      </View>
      {hint !== undefined && (
        <Words variant="caption" soft style={Glyph && styles.underLabel}>
          {hint}
        </Words>
      )}
    </Springy>
  );
}

const styles = StyleSheet.create({
  toggle: {justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  label: {flex: 1},
  underLabel: {marginLeft: ICON_SIZE + SPACE.md},
  track: {width: 56, padding: 3, borderRadius: 16, backgroundColor: '#8A83A8'},
  on: {backgroundColor: '#1B9E68', alignItems: 'flex-end'},
  knob: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: COLORS.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
