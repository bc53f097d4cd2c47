import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PIECE_COUNT} from '../../config/limits';
import {COLORS, PIECE_COLORS} from '../../config/tokens';
import type {HeldPiece, Placement} from '../../types/tangram';

interface PieceMeterProps {
  placed: readonly Placement[];
  held: readonly HeldPiece[];
}

/** Seven marks: a dot until earned, a hollow diamond until placed, then a full one. */
export function PieceMeter({placed, held}: PieceMeterProps): ReactElement {
  const {t} = useTranslation();
  const earned = [...placed, ...held];
  const markAt = (index: number) => {
    if (index >= earned.length) {
      return styles.dot;
    }
    const color = PIECE_COLORS[earned[index].piece];
    return [
      styles.diamond,
      {borderColor: color},
      index < placed.length && {backgroundColor: color},
    ];
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('game.pieces', {
        earned: earned.length,
        placed: placed.length,
      })}
      style={styles.row}>
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <View key={index} style={markAt(index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 5, height: 16},
  diamond: {
    width: 11,
    height: 11,
    borderWidth: 2.5,
    borderRadius: 2,
    transform: [{rotate: '45deg'}],
  },
  dot: {
    width: 5,
    height: 5,
    margin: 3,
    borderRadius: 3,
    backgroundColor: COLORS.mist,
    opacity: 0.6,
  },
});
