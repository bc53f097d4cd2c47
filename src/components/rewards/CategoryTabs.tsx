import {memo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  CATEGORY_IDS,
  TANGRAMS_BY_CATEGORY,
  type CategoryId,
} from '../../config/catalogue';
import {RADIUS, SPACE} from '../../config/tokens';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {PAGE_GUTTER} from '../layout/Page';
import {FigureArt} from '../puzzle/FigureArt';

const SIDE_TABS_WIDTH = 224;

interface CategoryTabsProps {
  open: CategoryId;
  solvedIds: ReadonlySet<string>;
  /** A column beside the figures, in place of a row above them. */
  beside: boolean;
  onOpen(category: CategoryId): void;
}

export const CategoryTabs = memo(function Tabs({
  open,
  solvedIds,
  beside,
  onOpen,
}: CategoryTabsProps): ReactElement {
  const {t} = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const tones = {open: useTone('lilac'), shut: useTone('quiet')};
  const reveal = (left: number): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, left - 3 * PAGE_GUTTER),
      animated: false,
    });
  return (
    <ScrollView
      ref={scroller}
      role="tablist"
      horizontal={!beside}
      showsHorizontalScrollIndicator={false}
      style={[styles.tabs, beside && styles.column]}
      contentContainerStyle={[styles.content, beside && styles.columnContent]}>
      {CATEGORY_IDS.map(id => {
        const figures = TANGRAMS_BY_CATEGORY[id];
        const category = t(`rewards.categories.${id}`);
        const solved = figures.filter(figure =>
          solvedIds.has(figure.id),
        ).length;
        const {face, ink} = id === open ? tones.open : tones.shut;
        return (
          <View
            key={id}
            style={styles.grow}
            onLayout={({nativeEvent: {layout}}) =>
              id === open && reveal(layout.x)
            }>
            <Springy
              role="tab"
              aria-selected={id === open}
              sideways={!beside}
              label={t('rewards.categoryCount', {
                category,
                solved,
                total: figures.length,
              })}
              onPress={() => onOpen(id)}
              style={[styles.tab, face]}>
              {figures[0] && (
                <FigureArt
                  placements={figures[0].targets}
                  look="silhouette"
                  ink={ink}
                  size={34}
                />
              )}
              <View style={styles.words}>
                <Words variant="strong" color={ink}>
                  {category}
                </Words>
                <Words variant="caption" color={ink}>
                  {solved}/{figures.length}
                </Words>
              </View>
            </Springy>
          </View>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tabs: {flexGrow: 0, flexShrink: 0},
  column: {width: SIDE_TABS_WIDTH},
  content: {
    gap: SPACE.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: SPACE.sm,
  },
  columnContent: {flexGrow: 1, gap: 6, paddingRight: 0},
  grow: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  words: {flexShrink: 1},
});
