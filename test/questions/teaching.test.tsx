import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Path, Rect} from 'react-native-svg';
import {MathSentence} from '../../src/components/teaching/MathSentence';
import {MissPicture} from '../../src/components/teaching/MissPicture';
import {createTranslator} from '../../src/i18n';
import {ask} from './support';

const translator = createTranslator('en');
const show = element =>
  render(<I18nextProvider i18n={translator}>{element}</I18nextProvider>);
const twoSteps = {
  ...ask(7, 'mul', 2),
  firstStep: {skill: 'add', operandA: 3, operandB: 4},
};

test.each([
  ['7×8=?', 'What is 7 times 8?', {question: ask(7, 'mul', 8)}],
  [
    '56÷?=8',
    '56 divided by what equals 8?',
    {question: {...ask(56, 'div', 7), missing: 'operandB'}},
  ],
  [
    '9−9=0',
    'What is 9 minus 9? You typed 0.',
    {question: ask(9, 'sub', 9), typed: '0'},
  ],
  ['(3 + 4)×2=?', 'What is 3 plus 4, then times 2?', {question: twoSteps}],
  [
    '(3 + 4)×2=14',
    '3 plus 4, then times 2 equals 14.',
    {question: twoSteps, typed: '15', revealed: true},
  ],
])('%s is read as "%s"', (written, spoken, props) => {
  show(<MathSentence {...props} width={300} height={50} />);
  expect(screen.getByLabelText(spoken)).toHaveTextContent(written);
});

/** How many closed shapes each path draws. */
function shapesDrawn(question) {
  show(<MissPicture question={question} width={320} height={84} />);
  return screen
    .UNSAFE_getAllByType(Path)
    .map(({props}) => props.d.split('Z').length - 1)
    .filter(count => count > 0);
}

test.each([
  [8, 'add', 5, [8, 5]],
  [13, 'sub', 6, [7, 6]],
  [12, 'mul', 11, [132]],
  [30, 'mul', 4, [12]],
])('%d %s %d draws counters of %j', (a, skill, b, counts) => {
  expect(shapesDrawn(ask(a, skill, b))).toEqual(counts);
});

test('56 ÷ 7 draws 56 dots on 7 plates', () => {
  expect(shapesDrawn(ask(56, 'div', 7))).toEqual([56]);
  expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(7);
  expect(screen.getByLabelText('7 groups of 8')).toBeTruthy();
});
