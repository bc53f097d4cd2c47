import X from 'lucide-react-native/icons/x';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {COLORS, SPACE} from '../../config/tokens';
import {useSafePadding} from '../../hooks/useSafePadding';
import {Card} from './Card';
import {UpsideDownContext} from './DialogFacing';
import {RoundButton} from './RoundButton';
import {useDialogTurn} from './useDialogTurn';
import {Words} from './Words';

interface DialogProps {
  title: string;
  /** For a long list or text, which can use a tablet's width. */
  wide?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A paper card over the screen, open for as long as it is mounted. */
export function Dialog({
  title,
  wide,
  onClose,
  children,
}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const safePadding = useSafePadding();
  const upsideDown = useContext(UpsideDownContext);
  if (!useDialogTurn()) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.scrim, safePadding]}>
        <KeyboardAvoidingView behavior="padding" style={styles.middle}>
          <Card
            paper
            style={[
              styles.card,
              wide && styles.wide,
              upsideDown && styles.upsideDown,
            ]}>
            <View style={styles.heading}>
              <Words variant="title" role="heading" style={styles.title}>
                {title}
              </Words>
              <RoundButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="always"
              contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          </Card>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: COLORS.scrim},
  middle: {
    flex: 1,
    margin: SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {width: '100%', maxWidth: 440, flexShrink: 1, padding: 0, gap: 0},
  wide: {maxWidth: 720},
  upsideDown: {transform: [{rotate: '180deg'}]},
  heading: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingBottom: 0,
  },
  title: {flex: 1, alignSelf: 'center'},
  body: {padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.md},
});
