import Calculator from 'lucide-react-native/icons/calculator';
import Shapes from 'lucide-react-native/icons/shapes';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RETURN_TO_QUESTION_MS} from '../../config/timing';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import type {PanelView} from '../../hooks/useToggledView';
import {Springy} from '../common/Springy';
import {useTone, type Icon, type Tone} from '../common/tones';
import {Words} from '../common/Words';
import {Pulse} from '../puzzle/Pulse';
import {usePieces} from './side';

interface ViewTabProps {
  label: string;
  icon: Icon;
  chosen: boolean;
  /** Words that ask for it to be pressed next. */
  call?: string;
  count?: number;
  onPress(): void;
}

function ViewTab({
  label,
  icon: Glyph,
  chosen,
  call,
  count = 0,
  onPress,
}: ViewTabProps): ReactElement {
  const resting: Tone = call ? 'sun' : 'quiet';
  const {face, ink} = useTone(chosen ? 'lilac' : resting);
  return (
    <Springy
      role="tab"
      aria-selected={chosen}
      label={label}
      onPress={onPress}
      style={[styles.tab, call !== undefined && styles.calling, face]}>
      <Pulse active={call !== undefined} style={styles.content}>
        {call ? (
          <Words
            variant="strong"
            color={ink}
            centered
            allowFontScaling={false}
            style={styles.call}>
            {call}
          </Words>
        ) : (
          <Glyph size={26} color={ink} strokeWidth={2.5} />
        )}
        {count > 0 && !call && (
          <View style={styles.count}>
            <Words variant="strong" color={COLORS.ink} allowFontScaling={false}>
              {count}
            </Words>
          </View>
        )}
      </Pulse>
      {chosen && <View style={styles.underline} />}
    </Springy>
  );
}

interface ViewToggleProps {
  view: PanelView;
  hasAllPieces: boolean;
  onShow(view: PanelView): void;
}

/** Question or puzzle, for a half too small for both. It counts the pieces waiting. */
export function ViewToggle({
  view,
  hasAllPieces,
  onShow,
}: ViewToggleProps): ReactElement {
  const {t} = useTranslation();
  const waiting = usePieces().held.length;

  // With the tray emptied there is nothing to do but earn the next piece.
  const waitingBefore = useRef(waiting);
  useEffect(() => {
    const emptied = waiting === 0 && waitingBefore.current > 0;
    waitingBefore.current = waiting;
    if (emptied && view === 'puzzle') {
      const timer = setTimeout(() => onShow('question'), RETURN_TO_QUESTION_MS);
      return () => clearTimeout(timer);
    }
  }, [waiting, view, onShow]);

  return (
    <View role="tablist" style={styles.toggle}>
      <ViewTab
        label={t('game.toggle.question')}
        icon={Calculator}
        chosen={view === 'question'}
        onPress={() => onShow('question')}
      />
      <ViewTab
        label={t('game.toggle.puzzle', {count: waiting})}
        icon={Shapes}
        chosen={view === 'puzzle'}
        call={
          hasAllPieces && view === 'question' ? t('game.allPieces') : undefined
        }
        count={waiting}
        onPress={() => onShow('puzzle')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {flex: 1.3, flexDirection: 'row', gap: SPACE.xs},
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  calling: {flex: 2.5},
  call: {maxWidth: 92, lineHeight: 17},
  content: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  count: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: COLORS.white,
  },
  underline: {
    position: 'absolute',
    bottom: 1,
    width: 28,
    height: 3,
    borderRadius: 2,
    backgroundColor: COLORS.ink,
  },
});
