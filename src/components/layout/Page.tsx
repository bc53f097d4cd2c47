import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {PropsWithChildren, ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useSafePadding} from '../../hooks/useSafePadding';
import {useScene} from '../../hooks/useScene';
import type {SceneId} from '../../types/profile';
import {RoundButton} from '../common/RoundButton';
import {Words} from '../common/Words';
import {useScreens} from './navigation';

export const PAGE_GUTTER = SPACE.lg;
export const PAGE_MAX_WIDTH = 1120;
/** One column of cards on a tablet. */
export const READABLE_WIDTH = 608;

interface PageProps {
  title: string;
  /** The player's own scene, where the screen is theirs. */
  scene?: SceneId;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** The main action, kept in view below the content. */
  footer?: ReactNode;
  /** One readable column, even on a tablet. */
  narrow?: boolean;
  /** Content that does not fill the screen stands in its middle. */
  centered?: boolean;
  /** For content that brings its own list: no scrolling and no gutter. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  onBack?(): void;
  children: ReactNode;
}

export function PageFooter({children}: PropsWithChildren): ReactElement {
  return <View style={[styles.column, styles.footer]}>{children}</View>;
}

/** The frame of a screen: a way back, a title, content, and a footer. */
export function Page({
  title,
  scene,
  actions,
  footer,
  narrow,
  centered,
  fixed,
  scrollRef,
  onBack,
  children,
}: PageProps): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const safePadding = useSafePadding();
  useScene(scene, {calm: fixed});
  const column = [styles.column, narrow && styles.narrow];
  return (
    <View style={[styles.fill, safePadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, styles.bar]}>
          <RoundButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack ?? screens.goBack}
          />
          <Words
            variant="title"
            role="heading"
            numberOfLines={2}
            style={styles.fill}>
            {title}
          </Words>
          {actions}
        </View>
        {fixed ? (
          <View style={[styles.fill, column]}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            // So that a keyboard can scroll a page with nothing to press.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              centered && styles.centered,
            ]}>
            {children}
          </ScrollView>
        )}
        {footer ? <PageFooter>{footer}</PageFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center'},
  narrow: {maxWidth: READABLE_WIDTH + 2 * PAGE_GUTTER},
  centered: {justifyContent: 'center'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: PAGE_GUTTER,
    paddingVertical: SPACE.sm,
  },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    padding: PAGE_GUTTER,
    paddingTop: SPACE.sm,
  },
  footer: {
    maxWidth: 520,
    gap: SPACE.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
