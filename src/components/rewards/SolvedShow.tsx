import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCues} from '../../hooks/useCues';
import {useFigureName} from '../../hooks/useFigureName';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Placement, Tangram} from '../../types/tangram';
import {Words} from '../common/Words';
import {FigureArt} from '../puzzle/FigureArt';

interface SolvedShowProps {
  tangram: Tangram;
  placed: readonly Placement[];
  onDone(): void;
}

const SHOW_MS = 1800;

/** The celebration of a solved figure. It fills its parent, which may be half a phone. */
export function SolvedShow({
  tangram,
  placed,
  onDone,
}: SolvedShowProps): ReactElement {
  const cues = useCues();
  const nameOf = useFigureName();
  const [size, measure] = useMeasuredSize();
  const finish = useSteadyCallback(onDone);
  useEffect(() => {
    cues.sound('solved');
    cues.haptic('success');
    const timer = setTimeout(finish, SHOW_MS);
    return () => clearTimeout(timer);
  }, [cues, finish]);
  return (
    <View style={styles.show} onLayout={measure}>
      {size && (
        <FigureArt
          placements={placed}
          look="colour"
          size={0.7 * Math.min(size.width, size.height)}
        />
      )}
      <Words variant="hero" centered>
        {nameOf(tangram)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  show: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
