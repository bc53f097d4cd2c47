import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {Words} from '../common/Words';

interface WorkBarProps {
  label: string;
  percent: number;
}

/** Long work on a paper card. The screen stays lit, as sleep would pause it. */
export function WorkBar({label, percent}: WorkBarProps): ReactElement {
  useAnnouncement(label);
  useKeepAwake();
  return (
    <View style={styles.work}>
      <Words variant="strong">{label}</Words>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  work: {minHeight: 52, justifyContent: 'center', gap: SPACE.sm},
  track: {borderRadius: RADIUS.pill, backgroundColor: COLORS.paperShade},
  fill: {
    minWidth: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.violet,
  },
});
