import Info from 'lucide-react-native/icons/info';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SurfaceContext} from './surface';
import type {Icon} from './tones';
import {Words} from './Words';

const KINDS = {
  info: {fill: '#DFF2FF', mark: COLORS.ocean},
  good: {fill: '#DBF7E9', mark: COLORS.leaf},
  warning: {fill: '#FFEDC2', mark: COLORS.amber},
};

interface NoticeProps {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  /** What to do about it. */
  children?: ReactNode;
}

/** A message in the flow of the page, so that it never covers anything. */
export function Notice({
  message,
  kind = 'info',
  icon: Glyph = Info,
  children,
}: NoticeProps): ReactElement {
  const {fill, mark} = KINDS[kind];
  useAnnouncement(message);
  return (
    <SurfaceContext value="paper">
      <View style={[styles.notice, {backgroundColor: fill}]}>
        <View role={kind === 'warning' ? 'alert' : 'status'} style={styles.row}>
          <Glyph size={24} color={mark} strokeWidth={2.5} />
          <Words style={styles.message}>{message}</Words>
        </View>
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  notice: {padding: SPACE.md, gap: SPACE.md, borderRadius: RADIUS.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  message: {flex: 1},
});
