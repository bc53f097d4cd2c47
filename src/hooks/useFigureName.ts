import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tangram} from '../types/tangram';

/** English names live with the figures; other languages list them by id. */
export function useFigureName(): (tangram: Tangram) => string {
  const {t} = useTranslation();
  return useCallback(
    ({id, name}) => t(`figures.${id}`, {defaultValue: name}),
    [t],
  );
}
