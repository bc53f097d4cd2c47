import {Fragment, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  CATEGORY_IDS,
  TANGRAMS_BY_CATEGORY,
  type CategoryId,
} from '../../config/catalogue';
import {SPACE} from '../../config/tokens';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {useScreenSize} from '../../hooks/useScreenSize';
import type {Tangram} from '../../types/tangram';
import {fitTiles, TILE_GAP} from '../layout/fitTiles';
import {PAGE_GUTTER} from '../layout/Page';
import {CategoryTabs} from './CategoryTabs';

interface FigurePagesProps {
  solvedIds: ReadonlySet<string>;
  /** The figure whose page is open until another is picked. */
  startAt?: string;
  renderFigure(tangram: Tangram, width: number): ReactElement;
}

/** The whole catalogue, a page to a category. */
export function FigurePages({
  solvedIds,
  startAt,
  renderFigure,
}: FigurePagesProps): ReactElement {
  const {tablet} = useScreenSize();
  const [width, measure] = useMeasuredWidth();
  const [picked, pick] = useState<CategoryId>();
  const open =
    picked ??
    CATEGORY_IDS.find(category =>
      TANGRAMS_BY_CATEGORY[category].some(({id}) => id === startAt),
    ) ??
    CATEGORY_IDS[0];
  const tiles =
    width > 0 && fitTiles(width - 2 * PAGE_GUTTER, tablet ? 132 : 96);
  return (
    <View style={[styles.fill, tablet && styles.row]}>
      <CategoryTabs
        key={String(tablet)}
        open={open}
        solvedIds={solvedIds}
        beside={tablet}
        onOpen={pick}
      />
      <ScrollView key={open} style={styles.fill}>
        <View onLayout={measure} style={styles.page}>
          {tiles &&
            TANGRAMS_BY_CATEGORY[open].map(tangram => (
              <Fragment key={tangram.id}>
                {renderFigure(tangram, tiles.width)}
              </Fragment>
            ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: SPACE.lg,
  },
});
