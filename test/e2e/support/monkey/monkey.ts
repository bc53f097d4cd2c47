import {expect, type Page} from '@playwright/test';
import type {ParseKeys} from 'i18next';
import {HOLD_TO_CONFIRM_MS} from '../../../../src/config/touch';
import {createTranslator} from '../../../../src/i18n';
import {LANGUAGES} from '../../../../src/types/preferences';
import {oneOf, type Random} from '../../../../src/utils/random';
import {CONTROLS} from '../audit';
import {PIN} from '../classroom';
import {touch, type Spot} from '../touch';
import {aimAt, survey, type Control, type Sight} from './sight';

export const ACTIVITY_CODE = 'J8MP-76W9';

const TEXTS = [
  '',
  '   ',
  'Zoë',
  'O’Neil',
  '👩‍👩‍👧‍👦 李明',
  'سارة',
  '<b>{{name}}</b>',
  '$t(home.players)',
  'W'.repeat(300),
  'Lee, Sam',
  '1. Ana Ruiz\n2. Ana Diaz\n\n3. Bo',
];

const TRANSLATORS = LANGUAGES.map(createTranslator);

/** The monkey finds Settings, so the app may be in any language. */
function labelsOf(key: ParseKeys): string[] {
  return TRANSLATORS.map(({t}) => t(key));
}

const LEAVE_GAME = labelsOf('game.leave');

/** The buttons that lead towards Home, the most decisive first. */
const WAYS_OUT = (
  [
    'common.unsaved.leave',
    'together.leave.action',
    'game.stop.later',
    'together.close.action',
    'common.close',
    'common.home',
    'common.back',
    'game.leave',
  ] as const
).flatMap(labelsOf);

/** A celebration has no buttons, and is over long before this on a busy machine. */
const PATIENCE_MS = 30_000;

/** Where the monkeys have been. */
export interface Tally {
  /** Moves made on each. */
  screens: Map<string, number>;
  dialogs: Set<string>;
}

function count(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function isHome({route, dialog}: Sight): boolean {
  return route === 'Home' && !dialog;
}

function wayOut({controls}: Sight): Control | undefined {
  return WAYS_OUT.flatMap(way =>
    controls.filter(({label}) => label === way),
  )[0];
}

/** Touches one device at random, with a taste for what it has tried least. */
export class Monkey {
  private readonly presses = new Map<string, number>();
  private freeAt = Date.now();
  private pinDigits = 0;

  constructor(
    private readonly page: Page,
    private readonly random: Random,
    private readonly tally: Tally,
    private readonly trail: string[],
  ) {
    const files = ['app.json'];
    // Either can outlive the page, and then there is nothing left to do.
    page.on('download', file =>
      file.path().then(
        path => files.push(path),
        () => {},
      ),
    );
    page.on('filechooser', chooser =>
      chooser.setFiles(files.at(-1)!).catch(() => {}),
    );
  }

  async move(): Promise<void> {
    const sight = await this.look();
    const {controls, dialog, route} = sight;
    count(this.tally.screens, route);
    if (dialog) {
      this.tally.dialogs.add(dialog);
    }

    const whim = this.random();
    if (whim < 0.1 || controls.length === 0) {
      await this.tap(this.anywhere());
    } else if (whim < 0.14) {
      await this.drag(this.anywhere());
    } else if (whim < 0.24) {
      const pieces = controls.filter(({label}) => /tray|loose/.test(label));
      const from = oneOf(pieces.length > 0 ? pieces : controls, this.random);
      await this.drag(await this.aim(from, 'drag'));
    } else if (whim < 0.28) {
      const spot = await this.aim(this.choose(sight), 'double tap');
      await this.tap(spot);
      await this.tap(spot);
    } else if (whim < 0.32) {
      const first = await this.aim(this.choose(sight), 'one finger');
      await this.tapBoth(first, await this.aim(this.choose(sight), 'another'));
    } else {
      await this.work(this.pinKey(sight) ?? this.choose(sight));
    }
  }

  /** Presses ways out until it is at Home. */
  async goHome(): Promise<void> {
    const step = async () => {
      const sight = await this.look();
      const way = !isHome(sight) && wayOut(sight);
      if (way) {
        await this.work(way);
      }
      return sight.dialog ?? sight.route;
    };
    await expect
      .poll(step, {timeout: PATIENCE_MS, intervals: [50]})
      .toBe('Home');
  }

  private async look(): Promise<Sight> {
    const sight: Sight = JSON.parse(await this.page.evaluate(survey, CONTROLS));
    if (!sight.route) {
      throw new Error('The app has crashed.');
    }
    if (isHome(sight) || wayOut(sight)) {
      this.freeAt = Date.now();
    } else if (Date.now() - this.freeAt > PATIENCE_MS) {
      throw new Error(`${sight.dialog ?? sight.route} has no way out.`);
    }
    return sight;
  }

  /** Jobs take turns. Leaving comes round less often, so that it gets deep. */
  private choose({controls, dialog}: Sight): Control {
    const {presses} = this;
    const staleness = ({job, label}: Control): number => {
      const leaves = !dialog && WAYS_OUT.includes(label);
      const reluctance = LEAVE_GAME.includes(label) ? 12 : leaves ? 2 : 1;
      const ofJob = (presses.get(job) ?? 0) + 1;
      const ofControl = (presses.get(job + label) ?? 0) + 1;
      return (
        reluctance * ofJob ** 0.8 * ofControl ** 0.2 * (0.5 + this.random())
      );
    };
    const scores = controls.map(staleness);
    const chosen = controls[scores.indexOf(Math.min(...scores))];
    count(presses, chosen.job);
    count(presses, chosen.job + chosen.label);
    return chosen;
  }

  /** It mostly types one PIN, or it would lock itself out of the adults' area. */
  private pinKey({controls, dialog}: Sight): Control | undefined {
    const digit = PIN[this.pinDigits % PIN.length];
    const key = dialog && controls.find(({label}) => label === digit);
    this.pinDigits = key ? this.pinDigits + 1 : 0;
    return key && this.pinDigits <= PIN.length ? key : undefined;
  }

  private async work(control: Control): Promise<void> {
    const {keyboard} = this.page;
    const {tag, label, index} = control;
    const spot = await this.aim(control, 'press');
    if (tag === 'SELECT') {
      const select = this.page.locator(CONTROLS).nth(index);
      await select.evaluateAll(all => all[0]?.focus());
      await keyboard.press(oneOf([...'0012359'], this.random));
    } else if (label.startsWith('Hold to') && this.random() < 0.3) {
      const finger = await touch(this.page, spot);
      await this.page.waitForTimeout(HOLD_TO_CONFIRM_MS + 100);
      await finger.lift();
    } else {
      await this.tap(spot);
    }
    if (tag === 'INPUT' || tag === 'TEXTAREA') {
      const knowsCode = label.includes('teacher') && this.random() < 0.7;
      const text = knowsCode ? ACTIVITY_CODE : oneOf(TEXTS, this.random);
      this.trail.push(`type ${JSON.stringify(text)}`);
      await keyboard.press('ControlOrMeta+a');
      await keyboard.press('Backspace');
      await keyboard.insertText(text);
    }
  }

  private aim({label, index}: Control, purpose: string): Promise<Spot> {
    this.trail.push(`${purpose}: ${label}`);
    return this.page.evaluate(aimAt, [CONTROLS, index] as const);
  }

  private anywhere(): Spot {
    const {width, height} = this.page.viewportSize()!;
    const [x, y] = [width, height].map(end => Math.floor(this.random() * end));
    this.trail.push(`at ${x}, ${y}`);
    return {x, y};
  }

  private tap({x, y}: Spot): Promise<void> {
    return this.page.touchscreen.tap(x, y);
  }

  private async tapBoth(one: Spot, other: Spot): Promise<void> {
    const first = await touch(this.page, one);
    const second = await touch(this.page, other);
    await first.lift();
    await second.lift();
  }

  private async drag(from: Spot): Promise<void> {
    const finger = await touch(this.page, from);
    await finger.moveTo(this.anywhere(), 2);
    await finger.lift();
  }
}
