import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import type {Profile} from '../../../types/profile';
import {Card} from '../../common/Card';
import {Words} from '../../common/Words';
import {Portrait} from '../../profile/Portrait';

interface ChosenPupilsProps {
  pupils: readonly Profile[];
}

export function ChosenPupils({pupils}: ChosenPupilsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card
      icon={Users}
      title={t('adults.pupils.chosen', {count: pupils.length})}>
      <View role="list" style={styles.pupils}>
        {pupils.map(({id, name, avatar}) => (
          <View key={id} role="listitem" style={styles.pupil}>
            <Portrait avatar={avatar} size={36} />
            <Words variant="strong" style={styles.name}>
              {name}
            </Words>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pupils: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  pupil: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dusk,
  },
  name: {flexShrink: 1},
});
