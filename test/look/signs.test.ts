import {SIGN_PATHS} from '../../src/components/common/signPaths';
import {createTranslator} from '../../src/i18n';
import {LANGUAGES} from '../../src/types/preferences';
import {SKILLS} from '../../src/types/profile';

test.each(LANGUAGES)('each sign that %s writes has a drawing', language => {
  const {t} = createTranslator(language);
  const signs = SKILLS.map(skill => t(`common.signs.${skill}`));
  expect(Object.keys(SIGN_PATHS)).toEqual(expect.arrayContaining(signs));
});
