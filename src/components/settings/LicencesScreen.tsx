import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {paragraphs, works} from '../../config/licences.json';
import {RADIUS, SPACE} from '../../config/tokens';
import {Dialog} from '../common/Dialog';
import {Pill} from '../common/Pill';
import {Springy} from '../common/Springy';
import {useTone} from '../common/tones';
import {Words} from '../common/Words';
import {Page, PAGE_GUTTER} from '../layout/Page';

export function LicencesScreen(): ReactElement {
  const {t} = useTranslation();
  const {face, ink} = useTone('quiet');
  const [opened, setOpened] = useState<(typeof works)[number]>();
  const close = () => setOpened(undefined);
  return (
    <Page title={t('settings.licences.title')} narrow fixed>
      <FlatList
        data={works}
        keyExtractor={work => work.name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Words style={styles.thanks}>{t('settings.licences.thanks')}</Words>
        }
        renderItem={({item: work}) => (
          <Springy
            label={t('settings.licences.entry', work)}
            onPress={() => setOpened(work)}
            style={[styles.row, face]}>
            <Words variant="strong" style={styles.name}>
              {work.name}
            </Words>
            <Words variant="caption" soft>
              {work.licence}
            </Words>
            <ChevronRight size={20} color={ink} strokeWidth={2.5} />
          </Springy>
        )}
      />
      {opened && (
        <Dialog wide title={opened.name} onClose={close}>
          <Words variant="caption">
            {opened.text.map(index => paragraphs[index]).join('\n\n')}
          </Words>
          <Pill label={t('common.done')} onPress={close} />
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACE.sm, padding: PAGE_GUTTER, paddingTop: SPACE.sm},
  thanks: {marginBottom: SPACE.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  name: {flex: 1},
});
