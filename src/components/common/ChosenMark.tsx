import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';

/** A tick on its parent's corner, so that being chosen is never colour alone. */
export function ChosenMark(): ReactElement {
  return (
    <View style={styles.mark}>
      <Check size={12} color={COLORS.white} strokeWidth={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: COLORS.white,
    backgroundColor: COLORS.violet,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
