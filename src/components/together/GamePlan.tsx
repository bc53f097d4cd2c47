import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findTangram} from '../../config/catalogue';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useFigureName} from '../../hooks/useFigureName';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Lobby} from '../../network/lobby';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {RoundButton} from '../common/RoundButton';
import {Words} from '../common/Words';
import {FigureArt} from '../puzzle/FigureArt';

const MODE_ICONS = {race: Zap, teamCoop: Handshake};

interface ModeChoiceProps {
  mode: Lobby['mode'];
  onChoose(mode: Lobby['mode']): void;
}

function ModeChoice({mode, onChoose}: ModeChoiceProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('together.lobby.mode')}
      style={styles.modes}>
      {(['race', 'teamCoop'] as const).map(option => {
        const Glyph = MODE_ICONS[option];
        const label = t(`together.modes.${option}`);
        const ink = option === mode ? COLORS.ink : COLORS.white;
        return (
          <Chip
            key={option}
            label={label}
            chosen={option === mode}
            onPress={() => onChoose(option)}
            style={styles.mode}>
            <Glyph size={20} color={ink} strokeWidth={2.5} />
            <Words variant="strong" color={ink}>
              {label}
            </Words>
          </Chip>
        );
      })}
    </View>
  );
}

interface GamePlanProps {
  lobby: Lobby;
  onChooseMode?(mode: Lobby['mode']): void;
  onChangePuzzle?(): void;
}

/** The next game's mode and puzzle. Only the host passes actions. */
export function GamePlan({
  lobby: {mode, tangramId},
  onChooseMode,
  onChangePuzzle,
}: GamePlanProps): ReactElement {
  const {t} = useTranslation();
  const nameOf = useFigureName();
  const {tablet, landscape} = useScreenSize();
  const tangram = findTangram(tangramId);
  return (
    <Card
      title={onChooseMode ? undefined : t(`together.modes.${mode}`)}
      icon={MODE_ICONS[mode]}>
      {onChooseMode && <ModeChoice mode={mode} onChoose={onChooseMode} />}
      <Words variant="caption" soft>
        {t(`together.modeHints.${mode}`)}
      </Words>
      {tangram && (
        <View style={styles.puzzle}>
          <View style={styles.picture}>
            <FigureArt
              placements={tangram.targets}
              look="silhouette"
              size={tablet && landscape ? 96 : 48}
            />
          </View>
          <View style={styles.fill}>
            <Words variant="caption" soft>
              {t('together.lobby.puzzle')}
            </Words>
            <Words variant="heading">{nameOf(tangram)}</Words>
          </View>
          {onChangePuzzle && (
            <RoundButton
              tone="sky"
              icon={Pencil}
              label={t('together.lobby.changePuzzle')}
              onPress={onChangePuzzle}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  modes: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  mode: {flexGrow: 1, flexDirection: 'row', gap: SPACE.sm},
  puzzle: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  picture: {
    padding: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.paper,
  },
  fill: {flex: 1},
});
