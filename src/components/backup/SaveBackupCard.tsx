import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {useAppStore} from '../../hooks/useAppStore';
import {useProfilesByName} from '../../hooks/useProfilesByName';
import {useServices} from '../../hooks/useServices';
import type {Profile} from '../../types/profile';
import {Card} from '../common/Card';
import {Dialog} from '../common/Dialog';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {Portrait} from '../profile/Portrait';
import {ProfileGrid} from '../profile/ProfileGrid';
import {backupFileName} from './fileName';
import {useLongTask} from './useLongTask';
import {WorkBar} from './WorkBar';

const FACES_SHOWN = 4;

export function SaveBackupCard(): ReactElement {
  const {t} = useTranslation();
  const {backups} = useAppStore();
  const {sharing} = useServices();
  const profiles = useProfilesByName();
  const {percent, start} = useLongTask();
  const [choosing, setChoosing] = useState(false);
  const [outcome, setOutcome] = useState<'made' | 'partial' | 'failed'>();

  function backUp(profile?: Profile): void {
    setChoosing(false);
    setOutcome(undefined);
    start(async (onStep, isWatched) => {
      const name = backupFileName(new Date(), profile?.name);
      async function send(path: string): Promise<void> {
        // Once the adult has left, a child may be holding the device.
        if (isWatched()) {
          await sharing.share({
            path,
            name,
            mimeType: 'application/octet-stream',
          });
        }
      }
      try {
        const {complete} = await backups.make(profile?.id, send, onStep);
        setOutcome(complete ? 'made' : 'partial');
      } catch {
        setOutcome('failed');
      }
    });
  }

  return (
    <Card paper title={t('backup.save.title')} icon={Archive}>
      <Words soft>{t('backup.save.about')}</Words>
      {profiles.length === 0 ? (
        <Words variant="strong">{t('backup.save.nobody')}</Words>
      ) : (
        <View style={styles.everyone}>
          {profiles.slice(0, FACES_SHOWN).map(({id, avatar}) => (
            <View key={id} style={styles.face}>
              <Portrait avatar={avatar} size={44} />
            </View>
          ))}
          <Words variant="strong" style={styles.count}>
            {t('backup.save.players', {count: profiles.length})}
          </Words>
        </View>
      )}
      {percent !== undefined && (
        <WorkBar label={t('backup.save.working')} percent={percent} />
      )}
      {percent === undefined && profiles.length > 0 && (
        <Pill
          tone="sun"
          icon={Share}
          label={t('backup.save.everyone')}
          onPress={() => backUp()}
        />
      )}
      {percent === undefined && profiles.length > 1 && (
        <Pill
          icon={User}
          label={t('backup.save.one')}
          onPress={() => setChoosing(true)}
        />
      )}
      {outcome && (
        <Notice
          kind={outcome === 'made' ? 'good' : 'warning'}
          icon={outcome === 'made' ? CircleCheck : TriangleAlert}
          message={t(`backup.save.${outcome}`)}
        />
      )}
      {choosing && (
        <Dialog
          wide
          title={t('backup.save.who')}
          onClose={() => setChoosing(false)}>
          <ProfileGrid profiles={profiles} onPress={backUp} />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  everyone: {flexDirection: 'row', alignItems: 'center'},
  face: {
    marginRight: -SPACE.md,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.paper,
  },
  count: {flex: 1, marginLeft: SPACE.xl},
});
