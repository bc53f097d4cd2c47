import Dices from 'lucide-react-native/icons/dices';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TANGRAMS} from '../../config/catalogue';
import {useSolvedFigures} from '../../hooks/useSolvedFigures';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Tangram} from '../../types/tangram';
import {oneOf} from '../../utils/random';
import {Pill} from '../common/Pill';
import {PageFooter} from '../layout/Page';
import {FigurePages} from './FigurePages';
import {PickerTile} from './PickerTile';

interface FigureChooserProps {
  profileIds: readonly string[];
  onChoose(tangram: Tangram): void;
}

/** Fills a fixed page. */
export function FigureChooser({
  profileIds,
  onChoose,
}: FigureChooserProps): ReactElement {
  const {t} = useTranslation();
  const solved = useSolvedFigures(profileIds);
  const solvedIds = useMemo(() => new Set(solved), [solved]);
  const choose = useSteadyCallback(onChoose);
  const surprise = (): void => {
    const unsolved = TANGRAMS.filter(({id}) => !solvedIds.has(id));
    onChoose(oneOf(unsolved.length > 0 ? unsolved : TANGRAMS, Math.random));
  };
  return (
    <>
      <View style={styles.fill}>
        {solved && (
          <FigurePages
            solvedIds={solvedIds}
            startAt={solved.at(-1)}
            renderFigure={(tangram, width) => (
              <PickerTile
                tangram={tangram}
                solved={solvedIds.has(tangram.id)}
                width={width}
                onChoose={choose}
              />
            )}
          />
        )}
      </View>
      <PageFooter>
        <Pill
          big
          tone="sun"
          icon={Dices}
          label={t('rewards.picker.surprise')}
          onPress={surprise}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
