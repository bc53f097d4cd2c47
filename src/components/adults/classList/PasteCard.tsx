import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {CLASS_LIST_LIMITS} from '../../../config/classroom';
import {NAME_MAX_LENGTH} from '../../../config/limits';
import {SPACE} from '../../../config/tokens';
import {useGate} from '../../../hooks/useAdultGate';
import type {ClassListDraft} from '../../../hooks/useClassList';
import {useFormats} from '../../../hooks/useFormats';
import {Card} from '../../common/Card';
import {TextField} from '../../common/TextField';

interface PasteCardProps {
  draft: ClassListDraft;
  tall: boolean;
}

export function PasteCard({
  draft: {text, setText, list},
  tall,
}: PasteCardProps): ReactElement {
  const {t} = useTranslation();
  const {number} = useFormats();
  const gate = useGate();
  const change = (typed: string): void => {
    // More than one name at a stroke is a paste, and the keyboard would hide its preview.
    if (typed.length - text.length > NAME_MAX_LENGTH) {
      Keyboard.dismiss();
    }
    gate.keepOpen();
    setText(typed);
  };
  const error =
    list.status === 'refused' && text.trim().length > 1
      ? t(`adults.list.refused.${list.reason}`, {
          pupils: CLASS_LIST_LIMITS.pupils,
          characters: number.format(CLASS_LIST_LIMITS.characters),
        })
      : undefined;
  return (
    <Card paper>
      <TextField
        multiline
        label={t('adults.list.field')}
        hint={t('adults.list.hint')}
        placeholder={t('adults.list.placeholder')}
        error={error}
        value={text}
        onChangeText={change}
        autoCapitalize="words"
        spellCheck={false}
        style={[styles.list, tall && styles.tall]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {
    height: 128,
    paddingTop: SPACE.md,
    fontSize: 17,
    textAlignVertical: 'top',
  },
  tall: {height: 280},
});
