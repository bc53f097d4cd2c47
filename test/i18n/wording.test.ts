import {chooseLanguage, createTranslator} from '../../src/i18n';
import {spokenQuestion, writtenStep} from '../../src/i18n/mathWords';

const product = {skill: 'mul', operandA: 7, operandB: 8, answer: 56};
const quotient = {skill: 'div', operandA: 56, operandB: 8, answer: 7};

test.each([
  ['system', ['de-AT', 'en-US'], 'de'],
  ['system', ['es-419'], 'es'],
  ['system', ['it-CH', 'fr-CH', 'de-CH'], 'fr'],
  ['system', ['ja-JP'], 'en'],
  ['system', [], 'en'],
  ['es', ['de-DE'], 'es'],
])('the setting %s on a device in %j gives %s', (setting, tags, language) => {
  expect(chooseLanguage(setting, tags)).toBe(language);
});

test.each([
  ['es', '7 × 8', '56 ÷ 8'],
  ['de', '7 · 8', '56 : 8'],
  ['fr', '7 × 8', '56 ÷ 8'],
])('%s writes %s and %s', (language, times, dividedBy) => {
  const {t} = createTranslator(language);
  expect(writtenStep(t, product)).toBe(times);
  expect(writtenStep(t, quotient)).toBe(dividedBy);
});

test.each([
  ['es', 'answer', '¿Cuánto es 7 por 8?'],
  ['es', 'operandA', '¿qué número por 8 da 56?'],
  ['de', 'answer', 'Wie viel ist 7 mal 8?'],
  ['de', 'operandB', '7 mal wie viel ergibt 56?'],
  ['fr', 'answer', 'Combien font 7 fois 8\u00a0?'],
  ['fr', 'operandB', '7 fois combien égale 56\u00a0?'],
])('%s asks aloud for the %s with "%s"', (language, missing, words) => {
  const {t} = createTranslator(language);
  expect(spokenQuestion(t, {...product, missing})).toBe(words);
});

test.each([
  ['en', ['0 points', '1 point', '2 points', '1000000 points']],
  ['es', ['0 puntos', '1 punto', '2 puntos', '1000000 puntos']],
  ['de', ['0 Punkte', '1 Punkt', '2 Punkte', '1000000 Punkte']],
  ['fr', ['0 point', '1 point', '2 points', '1000000 points']],
])('%s counts by its own rules', (language, counted) => {
  const {t} = createTranslator(language);
  expect([0, 1, 2, 1e6].map(count => t('game.points', {count}))).toEqual(
    counted,
  );
});

test.each([
  ['fr', 'game.summary.wrong', 'Erreur', 'Erreurs'],
  ['es', 'game.summary.right', 'Acierto', 'Aciertos'],
  ['es', 'adults.results.finished', 'Terminó', 'Terminaron'],
  ['de', 'adults.week.questions', 'Aufgabe', 'Aufgaben'],
])('in %s, %s agrees with the number above it', (language, key, one, two) => {
  const {t} = createTranslator(language);
  expect([1, 2].map(count => t(key, {count}))).toEqual([one, two]);
});
