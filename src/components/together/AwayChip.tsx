import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {SnugWords} from '../common/SnugWords';
import {Portrait} from '../profile/Portrait';
import {CHIP_SIZES, type Rival} from './RivalChip';

interface AwayChipProps {
  rivals: readonly Rival[];
  /** The most width that it may take. */
  room: number;
}

/** The disconnected share one chip, where the strip cannot hold the word for each. */
export function AwayChip({rivals, room}: AwayChipProps): ReactElement {
  const {t} = useTranslation();
  const {face} = CHIP_SIZES.tight;
  return (
    <View style={styles.chip}>
      {rivals.map(({profileId, name, avatar, placed}) => (
        <View
          key={profileId}
          accessible
          role="img"
          aria-label={t('together.rivals.away', {name, placed})}>
          <Portrait avatar={avatar} size={face} />
        </View>
      ))}
      <SnugWords
        aria-hidden
        variant="caption"
        color={COLORS.ink}
        numberOfLines={1}
        allowFontScaling={false}
        room={room - rivals.length * face - SPACE.lg}
        style={styles.word}>
        {t('together.rivals.disconnected')}
      </SnugWords>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.mist,
  },
  word: {marginHorizontal: SPACE.xs},
});
