import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import type {Match} from '../../game';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';

interface LeaveDialogProps {
  match: Match;
  onStay(): void;
  onLeave(): void;
}

/** Asked before one child stops the game for two. */
export function LeaveDialog({
  match,
  onStay,
  onLeave,
}: LeaveDialogProps): ReactElement {
  const {t} = useTranslation();
  const hasResults = match
    .getState()
    .players.some(({correct, wrong}) => correct + wrong > 0);
  const end = (): void => {
    onStay();
    match.send({type: 'end'});
  };
  return (
    <Dialog title={t('game.stop.title')} onClose={onStay}>
      <Words soft>{t('game.stop.message')}</Words>
      <Pill
        tone="sun"
        icon={Play}
        label={t('game.stop.stay')}
        onPress={onStay}
      />
      <View style={styles.way}>
        <Pill icon={Bookmark} label={t('game.stop.later')} onPress={onLeave} />
        <Words variant="caption" soft centered>
          {t('game.stop.laterHint')}
        </Words>
      </View>
      {hasResults && (
        <View style={styles.way}>
          <Pill icon={Flag} label={t('game.stop.end')} onPress={end} />
          <Words variant="caption" soft centered>
            {t('game.stop.endHint')}
          </Words>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({way: {gap: SPACE.xs}});
