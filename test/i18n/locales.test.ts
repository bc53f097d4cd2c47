import {readdirSync} from 'node:fs';
import {TANGRAMS} from '../../src/config/catalogue';
import {LANGUAGES} from '../../src/types/preferences';
import {fontCharacters} from './fontCharacters';
import {textsOf, TRANSLATIONS, type Text} from './texts';

// A soft hyphen has no glyph: where a line breaks at one, a hyphen is drawn.
const visible = (words: string) => words.replaceAll('\u00ad', '');

function placeholdersByKey(texts: Text[]) {
  return Object.fromEntries(
    texts.map(({key, form, words}) => [
      form ? `${key}_${form}` : key,
      [...(words.match(/{{.*?}}/g) ?? [])].sort(),
    ]),
  );
}

describe.each(LANGUAGES)('%s', language => {
  const {texts, figures} = textsOf(language);

  test('has English’s keys and placeholders, in each of its plural forms', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const english = textsOf('en').texts;
    const inForm = (key: string, form: string) => ({
      ...english.find(
        text =>
          text.key === key && text.form === (form === 'one' ? 'one' : 'other'),
      )!,
      form,
    });
    const wanted = english.flatMap(text =>
      text.form ? pluralCategories.map(form => inForm(text.key, form)) : text,
    );
    expect(placeholdersByKey(texts)).toEqual(placeholdersByKey(wanted));
  });

  test('has no empty text, stray space or typewriter punctuation', () => {
    expect(
      texts.filter(({words}) => /^$|^\s|\s$|\s\s|['"]|\.\.\./.test(words)),
    ).toEqual([]);
  });

  test.each(readdirSync('assets/fonts').filter(file => file.endsWith('.ttf')))(
    'can be written in %s',
    file => {
      const drawn = fontCharacters(`assets/fonts/${file}`);
      const everything = [
        ...texts.map(({words}) => words),
        ...TANGRAMS.map(({id, name}) => figures[id] ?? name),
      ].join('');
      expect(
        [...new Set(visible(everything))].filter(each => !drawn.has(each)),
      ).toEqual([]);
    },
  );

  test.each([
    ['together.room.invite', 'home.joinGame'],
    ['together.join.lookingHint', 'home.playTogether'],
    ['together.join.lookingHint', 'together.nearby.action'],
    ['adults.list.added', 'adults.tools.backup'],
  ])('%s names the button %s as it is labelled', (advice, button) => {
    const wordsOf = (key: string) =>
      visible(texts.find(text => text.key === key)!.words);
    expect(wordsOf(advice)).toContain(wordsOf(button));
  });
});

test.each(TRANSLATIONS)('%s gives each figure a name of its own', language => {
  const {figures} = textsOf(language);
  expect(Object.keys(figures).sort()).toEqual(
    TANGRAMS.map(({id}) => id).sort(),
  );
  const names = Object.values(figures).map(visible);
  expect(
    names.filter((name, index) => !name || names.indexOf(name) !== index),
  ).toEqual([]);
});

test('French keeps its double punctuation on the line of its word', () => {
  expect(
    textsOf('fr').texts.filter(({words}) =>
      /[^\u00a0][?!:;»]|«[^\u00a0]/.test(words),
    ),
  ).toEqual([]);
});
