import Gift from 'lucide-react-native/icons/gift';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS} from '../../config/tokens';
import type {Correction} from '../../tangram/aim';
import type {Bounds} from '../../tangram/pieces';
import {RoundButton} from '../common/RoundButton';
import {frameOf} from './layout';
import {Pulse} from './Pulse';

const ICONS = {
  turnLeft: RotateCcw,
  turnRight: RotateCw,
  flip: Mirror,
  hint: Lightbulb,
  give: Gift,
};

export type ToolName = keyof typeof ICONS;

/** In the order they are laid out. Only team play has the last. */
export const TOOL_NAMES = Object.keys(ICONS) as ToolName[];

interface ToolButtonsProps {
  frames: readonly Bounds[];
  disabled: boolean;
  /** These light up the buttons that would help now. */
  correction?: Correction;
  offersHint: boolean;
  onTool(tool: ToolName): void;
}

export const ToolButtons = memo(function Tools({
  frames,
  disabled,
  correction,
  offersHint,
  onTool,
}: ToolButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {frames.map((frame, index) => {
        const tool = TOOL_NAMES[index];
        const lit =
          !disabled && (tool === 'hint' ? offersHint : tool === correction);
        const usualTone = tool === 'give' ? 'sky' : 'quiet';
        return (
          <View key={tool} style={[frameOf(frame), styles.backing]}>
            {lit && <Pulse style={styles.ring} />}
            <RoundButton
              icon={ICONS[tool]}
              label={t(`puzzle.tools.${tool}`)}
              size={frame.width}
              tone={lit ? 'mint' : usualTone}
              disabled={disabled}
              silent={tool !== 'hint' && tool !== 'give'}
              onPress={() => onTool(tool)}
            />
          </View>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  backing: {borderRadius: RADIUS.pill, backgroundColor: COLORS.night},
  ring: {
    position: 'absolute',
    inset: -4,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: COLORS.white,
    pointerEvents: 'none',
  },
});
