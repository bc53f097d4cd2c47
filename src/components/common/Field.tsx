import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {FaultsContext} from './faults';
import {useSurfaceColors} from './surface';
import {Words} from './Words';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const colors = useSurfaceColors();
  const faults = useContext(FaultsContext);
  const view = useRef<View>(null);
  useAnnouncement(error);
  useEffect(() => {
    const field = view.current;
    if (error && field) {
      faults.add(field);
      return () => {
        faults.delete(field);
      };
    }
  }, [error, faults]);
  return (
    <View ref={view} style={styles.field}>
      <Words variant="strong">{label}</Words>
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <CircleAlert size={18} color={colors.error} strokeWidth={2.5} />
          <Words color={colors.error} style={styles.message}>
            {error}
          </Words>
        </View>
      ) : (
        hint !== undefined && (
          <Words variant="caption" soft>
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACE.sm},
  error: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  message: {flex: 1},
});
