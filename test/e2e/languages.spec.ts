import {
  button,
  choice,
  expect,
  launch,
  reload,
  shown,
  test,
} from './support/device';
import {openQuestion} from './support/play';
import {createProfile} from './support/profiles';

const WELCOMES = {
  'es-MX': '¡Hola! ¿Quién juega?',
  'de-AT': 'Hallo! Wer spielt?',
  'fr-CA': 'Coucou ! Qui joue ?',
  'ja-JP': 'Hello! Who’s playing?',
};

for (const [locale, welcome] of Object.entries(WELCOMES)) {
  test.describe(`a device set to ${locale}`, () => {
    test.use({locale});

    test(`opens with "${welcome}"`, async ({page}) => {
      await launch(page);
      await expect(shown(page, welcome)).toBeVisible();
    });
  });
}

test.describe('on a Spanish device', () => {
  test.use({locale: 'es-ES'});

  test('a chosen language shows at once, survives a reload and can be undone', async ({
    page,
  }) => {
    await launch(page);
    await button(page, 'Ajustes').tap();
    await choice(page, 'Français').tap();
    await button(page, 'Retour').tap();
    await expect(button(page, 'Nouveau profil')).toBeVisible();

    await reload(page);
    await button(page, 'Réglages').tap();
    await expect(choice(page, 'Français')).toBeChecked();
    const languages = page.getByRole('radiogroup', {name: 'Langue'});
    await choice(languages, 'Comme l’appareil').tap();
    await expect(shown(page, 'Idioma')).toBeVisible();
  });
});

for (const [skill, sign, spoken] of [
  ['mul', '·', / mal /],
  ['div', ':', / geteilt durch /],
] as const) {
  test(`a German question is written with "${sign}"`, async ({page}) => {
    await launch(page);
    await createProfile(page, 'Jule', {skills: [skill]});
    await button(page, 'Settings').tap();
    await choice(page, 'Deutsch').tap();
    await button(page, 'Zurück').tap();
    await button(page, 'Allein spielen').tap();
    await button(page, /^Katze, /).tap();

    await expect(openQuestion(page)).toContainText(sign);
    await expect(openQuestion(page).getByRole('math')).toHaveAccessibleName(
      spoken,
    );
  });
}
