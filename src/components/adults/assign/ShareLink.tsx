import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {linkTo} from '../../../classroom/activityLink';
import {useServices} from '../../../hooks/useServices';
import type {Activity} from '../../../services/classroom';
import {Field} from '../../common/Field';
import {Pill} from '../../common/Pill';
import {Words} from '../../common/Words';
import {activityScope} from '../wording';

interface ShareLinkProps {
  activity: Activity;
}

export function ShareLink({activity}: ShareLinkProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const [failed, setFailed] = useState(false);
  const link = linkTo(activity.id);
  // The code goes too, because many apps make only web links tappable.
  const invitation = t('adults.assign.invitation', {
    skill: t(`common.skills.${activity.skill}`),
    scope: activityScope(t, activity),
    code: activity.id,
  });
  const share = (): void => {
    setFailed(false);
    sharing.shareText(`${invitation}\n${link}`).catch(() => setFailed(true));
  };
  return (
    <>
      <Field
        label={t('adults.assign.link')}
        hint={t('adults.assign.linkHint')}
        error={failed ? t('adults.assign.shareFailed') : undefined}>
        <Words selectable>{link}</Words>
      </Field>
      <Pill
        icon={Share2}
        label={t('adults.assign.shareLink')}
        onPress={share}
      />
    </>
  );
}
