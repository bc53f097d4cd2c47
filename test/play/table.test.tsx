import {NavigationContainer} from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {openInMemory} from '../../dev/storage/openInMemory';
import {GameTable} from '../../src/components/game/GameTable';
import {starterProfile} from '../../src/config/profiles';
import {localMatch, playerOf, startGame} from '../../src/game';
import {AppStoreContext} from '../../src/hooks/useAppStore';
import {SceneContext} from '../../src/hooks/useScene';
import {ServicesContext} from '../../src/hooks/useServices';
import {createTranslator} from '../../src/i18n';
import {activitySettings} from '../../src/questions';
import {BLUE, child, earnPieces, idOf, kindsHeld, RED} from '../game/table';

// Each real panel, inside a profiler that notes whose half has rendered.
const mockRendered = new Set();
jest.mock('../../src/components/game/PlayerPanel', () => {
  const {Profiler} = require('react');
  const {PlayerPanel} = jest.requireActual(
    '../../src/components/game/PlayerPanel',
  );
  return {
    PlayerPanel: props => (
      <Profiler
        id={props.profile.name}
        onRender={name => mockRendered.add(name)}>
        <PlayerPanel {...props} />
      </Profiler>
    ),
  };
});

const services = {
  keepAwake: jest.fn(),
  speech: {hasOfflineVoice: async () => false},
};
let store;

beforeEach(async () => {
  store = await openInMemory();
  for (const name of ['Sam', 'Mia']) {
    store.saveProfile({
      ...starterProfile(idOf(name), name, Math.random),
      skills: ['add'],
      mcOnly: true,
    });
    await store.openPlayer(idOf(name));
  }
  jest.useFakeTimers();
});

afterEach(() => {
  store.close();
  jest.useRealTimers();
});

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const half = name => within(screen.getByLabelText(`${name}’s game`));
const press = (scope, name) =>
  fireEvent(scope.getByRole('button', {name}), 'accessibilityAction');

function matchOf(mode, here, teams = {}) {
  const names = [...new Set([...here, ...Object.keys(teams)])];
  const state = startGame({
    id: idOf('game'),
    mode,
    tangramId: 'cat',
    startedAt: new Date().toISOString(),
    seats: names.map(name => ({
      ...child(name),
      deviceId: 'tablet',
      teamId: teams[name]?.id,
    })),
    teams: [RED, BLUE],
  });
  return {...localMatch(state, Date.now), profileIds: here.map(idOf)};
}

function Providers({children}) {
  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <I18nextProvider i18n={createTranslator('en')}>
          <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
            <SceneContext value={jest.fn()}>
              <GestureHandlerRootView>
                <NavigationContainer>{children}</NavigationContainer>
              </GestureHandlerRootView>
            </SceneContext>
          </SafeAreaInsetsContext>
        </I18nextProvider>
      </AppStoreContext>
    </ServicesContext>
  );
}

const table = props => (
  <GameTable onLeave={jest.fn()} onDone={jest.fn()} {...props} />
);

async function open(props) {
  render(table(props), {wrapper: Providers});
  for (const label of [/’s game$/, 'Puzzle']) {
    for (const view of screen.getAllByLabelText(label)) {
      fireEvent(view, 'layout', {
        nativeEvent: {layout: {width: 744, height: 490}},
      });
    }
  }
  await wait(1000);
}

async function answerRightly(scope) {
  const [a, b] = scope
    .getByRole('math')
    .props['aria-label'].match(/\d+/g)
    .map(Number);
  press(scope, String(a + b));
  await wait(100);
  await wait(1000);
  return [a, b];
}

test('one child’s answer renders nothing in the other half', async () => {
  const match = matchOf('splitScreen', ['Sam', 'Mia']);
  await open({match});
  await answerRightly(half('Mia'));
  await wait(10_000);
  mockRendered.clear();
  await answerRightly(half('Sam'));
  expect(kindsHeld(match.getState(), idOf('Sam'))).toHaveLength(1);
  expect([...mockRendered]).toEqual(['Sam']);
});

test('a screen reader hears each question and its result', async () => {
  const heard = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  await open({match: matchOf('solo', ['Sam'])});
  const [a, b] = await answerRightly(screen);
  expect(heard.mock.calls.flat()).toEqual([
    `What is ${a} plus ${b}?`,
    'That’s right!',
    expect.stringMatching(/^What is/),
  ]);
});

test('the screen stays awake, and Android’s back button goes through leaving', async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onLeave = jest.fn();
  await open({match: matchOf('solo', ['Sam']), onLeave});
  android.restore();
  expect(listen.mock.calls.some(([, handle]) => handle())).toBe(true);
  expect(onLeave).toHaveBeenCalledTimes(1);
  expect(services.keepAwake).toHaveBeenLastCalledWith(true);
  screen.unmount();
  expect(services.keepAwake).toHaveBeenLastCalledWith(false);
});

test('set questions replace the child’s own, then go on uncounted only for missing pieces', async () => {
  const match = matchOf('solo', ['Sam']);
  const assignment = {
    settings: activitySettings(
      {skill: 'add', rangeMin: 500, rangeMax: 600},
      {mcOnly: true},
    ),
    progressLabel: '1 of 1',
    over: false,
    onAnswer: jest.fn(),
  };
  await open({match, assignment});
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(Math.min(...(await answerRightly(screen)))).toBeGreaterThanOrEqual(
    500,
  );

  screen.rerender(table({match, assignment: {...assignment, over: true}}));
  while (playerOf(match.getState(), idOf('Sam')).held.length < 7) {
    await answerRightly(screen);
  }
  expect(assignment.onAnswer).toHaveBeenCalledTimes(1);
  expect(
    screen.getByText('All done! Now finish your puzzle.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('math')).toBeNull();
});

test('"Give piece" offers only teammates who need it, inside the giver’s half', async () => {
  const match = matchOf('teamCoop', ['Sam', 'Mia'], {
    Sam: RED,
    Mia: RED,
    Leo: RED,
    Ava: BLUE,
  });
  earnPieces(match, idOf('Sam'), 1);
  earnPieces(match, idOf('Leo'), 7);
  await open({match});
  press(half('Sam'), 'Give piece');
  expect(screen.getAllByRole('button', {name: /^Give to/})).toHaveLength(1);
  press(half('Sam'), 'Give to Mia');
  await wait(100);
  expect(half('Mia').getByText('Sam gave you a piece!')).toBeOnTheScreen();
  expect(
    ['Sam', 'Mia'].map(name => kindsHeld(match.getState(), idOf(name))),
  ).toEqual([[], ['bigTri']]);
});
