import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useScreenSize} from '../../hooks/useScreenSize';
import {TangramCat, type CatPose} from '../scenery/TangramCat';
import {Words} from './Words';

interface EmptyStateProps {
  title: string;
  message?: string;
  pose?: CatPose;
  /** A smaller cat, where a card follows the words. */
  compact?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** The cat and a few words, for anything empty, waiting or gone wrong. */
export function EmptyState({
  title,
  message,
  pose = 'think',
  compact,
  children,
}: EmptyStateProps): ReactElement {
  const {height} = useScreenSize();
  return (
    <View style={styles.state}>
      <View style={styles.cat}>
        <TangramCat
          pose={pose}
          size={Math.round(Math.min(260, height * (compact ? 0.18 : 0.25)))}
        />
      </View>
      <Words variant="title" role="heading" centered>
        {title}
      </Words>
      {message !== undefined && (
        <Words soft centered>
          {message}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  cat: {alignItems: 'center'},
});
