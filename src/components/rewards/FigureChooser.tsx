import Dices from 'lucide-react-native/icons/dices';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TANGRAMS} from '../../config/catalogue';
import {useSolvedFigures} from '../../hooks/useSolvedFigures';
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
  const solvedIds = new Set(solved);
  const surprise = (): void => {
    const unsolved = TANGRAMS.filter(({id}) => !solvedIds.has(id));
    onChoose(oneOf(unsolved.length > 0 ? unsolved : TANGRAMS, Math.random));
  };
  return (
    <>
      <FigurePages
        solvedIds={solvedIds}
        startAt={solved.at(-1)}
        renderFigure={(tangram, width) => (
          <PickerTile
            tangram={tangram}
            solved={solvedIds.has(tangram.id)}
            width={width}
            onPress={() => onChoose(tangram)}
          />
        )}
      />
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
