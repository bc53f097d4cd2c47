import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../config/tokens';
import {gainsOf, type RestorePlan} from '../../storage';
import type {Profile} from '../../types/profile';
import {toggled} from '../../utils/toggled';
import {Card} from '../common/Card';
import {HoldButton} from '../common/HoldButton';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Page} from '../layout/Page';
import {ProfileGrid} from '../profile/ProfileGrid';
import {GainsCard} from './GainsCard';
import {PupilLine} from './PupilLine';

interface RestorePreviewProps {
  plan: RestorePlan;
  /** Ids of the pupils to bring back, and of those to delete here too. */
  agreed: string[];
  onAgree(ids: string[]): void;
  onRestore(): void;
  onClose(): void;
}

export function RestorePreview({
  plan,
  agreed,
  onAgree,
  onRestore,
  onClose,
}: RestorePreviewProps): ReactElement {
  const {t, i18n} = useTranslation();
  const gains = gainsOf(plan, agreed);
  const collator = new Intl.Collator(i18n.language);
  const pupils = [...plan.pupils].sort((one, other) =>
    collator.compare(one.profile.name, other.profile.name),
  );
  const changing = pupils.filter(
    ({standing, news}) =>
      standing !== 'deleted' && Object.values(news).some(Boolean),
  );
  const offered = pupils
    .filter(({standing}) => standing === 'deleted')
    .map(({profile}) => profile);
  const unchanged = pupils.length - changing.length - offered.length;

  const toggle = ({id}: Profile) => onAgree(toggled(agreed, id));

  function action(): ReactElement {
    if (gains.deleted > 0) {
      const label = t('backup.preview.actionDeleting', {count: gains.deleted});
      return <HoldButton label={label} onConfirm={onRestore} />;
    }
    return Object.values(gains).some(Boolean) ? (
      <Pill
        big
        tone="sun"
        icon={ArchiveRestore}
        label={t('backup.preview.action')}
        onPress={onRestore}
      />
    ) : (
      <Pill big label={t('common.done')} onPress={onClose} />
    );
  }

  return (
    <Page
      narrow
      centered
      title={t('backup.preview.title')}
      onBack={onClose}
      footer={action()}>
      <GainsCard
        createdAt={plan.createdAt}
        gains={gains}
        hasChoices={offered.length + plan.deletedThere.length > 0}
      />
      {offered.length > 0 && (
        <Card paper title={t('backup.preview.deletedHere')} icon={Undo}>
          <Words soft>{t('backup.preview.deletedHereHint')}</Words>
          {offered.length > 1 && (
            <Pill
              label={t('backup.preview.bringAllBack')}
              onPress={() => onAgree([...agreed, ...offered.map(({id}) => id)])}
            />
          )}
          <ProfileGrid profiles={offered} chosenIds={agreed} onPress={toggle} />
        </Card>
      )}
      {plan.deletedThere.length > 0 && (
        <Card paper title={t('backup.preview.deletedThere')} icon={Trash}>
          <Words soft>{t('backup.preview.deletedThereHint')}</Words>
          <ProfileGrid
            profiles={plan.deletedThere}
            chosenIds={agreed}
            onPress={toggle}
          />
        </Card>
      )}
      {changing.length > 0 && (
        <Card paper title={t('backup.preview.who')} icon={Users}>
          <View style={styles.pupils}>
            {changing.map(pupil => (
              <PupilLine key={pupil.profile.id} pupil={pupil} />
            ))}
          </View>
          {unchanged > 0 && (
            <Words soft>
              {t('backup.preview.unchanged', {count: unchanged})}
            </Words>
          )}
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pupils: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md},
});
