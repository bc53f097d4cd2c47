import Info from 'lucide-react-native/icons/info';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenSize} from '../../hooks/useScreenSize';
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
  const spread = useScreenSize().tablet && Boolean(children);
  useAnnouncement(message);
  return (
    <SurfaceContext value="paper">
      <View
        style={[
          styles.notice,
          spread && styles.spread,
          {backgroundColor: fill},
        ]}>
        <View
          role={kind === 'warning' ? 'alert' : 'status'}
          style={[styles.row, spread && styles.greedy]}>
          <Glyph size={24} color={mark} strokeWidth={2.5} />
          <Words style={styles.message}>{message}</Words>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  notice: {padding: SPACE.md, gap: SPACE.md, borderRadius: RADIUS.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  message: {flex: 1},
  // The action stands beside the message where both fit, and else fills a line.
  spread: {flexDirection: 'row', flexWrap: 'wrap'},
  greedy: {flexBasis: 340, flexGrow: 100, flexShrink: 1},
  actions: {flexGrow: 1, maxWidth: '100%', gap: SPACE.md},
});
