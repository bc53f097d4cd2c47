import type {BrowserContext, Locator, Page} from '@playwright/test';
import {button, choice, launch} from '../device';
import {exposeProps, PLAIN, wear, type Look} from '../looks';
import {newWindow} from '../together';

/** As long as a name may be, in wide letters. */
export const LONG_NAME = 'Maximiliane Wolfgang';

export interface Stop {
  page: Page;
  name: string;
  look: Look;
  /** The screen is worth seeing from top to bottom. */
  whole: boolean;
}

export interface TourOptions {
  /** A look with the keyboard is worn only where there is a text field. */
  looks: Look[];
  /** Switches to turn on in the Settings of every device. */
  settings?: string[];
  visit(stop: Stop): Promise<void>;
}

/** Leads a leg of the tour. It is played in English, and each stop is seen in every look. */
export class Guide {
  constructor(
    private readonly context: BrowserContext,
    private readonly options: TourOptions,
  ) {}

  /** One more device, at Home. */
  async open(query: Record<string, string> = {}): Promise<Page> {
    const page = await newWindow(this.context);
    await page.addInitScript(exposeProps);
    await launch(page, query);
    for (const setting of this.options.settings ?? []) {
      await tap(page, 'Settings');
      await choice(page, setting).tap();
      await tap(page, 'Back');
    }
    return page;
  }

  /** Stops once the landmark shows, and keeps it in view. */
  async stop(name: string, landmark: Locator, whole = false): Promise<void> {
    const page = landmark.page();
    await landmark.first().waitFor();
    const mark = await landmark.first().elementHandle();
    const [field] = await (
      await front(page)
    )
      .getByRole('textbox')
      .elementHandles();
    for (const look of this.options.looks) {
      if (field || !look.keyboard) {
        await wear(page, look);
        await (look.keyboard ? field : mark)!.evaluate(reveal);
        await this.options.visit({
          page,
          name,
          look,
          whole: whole && !look.keyboard,
        });
      }
    }
    await wear(page, PLAIN);
  }

  /** A stop at a screen that scrolls. */
  longStop(name: string, landmark: Locator): Promise<void> {
    return this.stop(name, landmark, true);
  }
}

/** Runs in the page: scrolls no further from the top than it must. */
function reveal(element: Element): void {
  for (let view = element.parentElement; view; view = view.parentElement) {
    view.scrollTop = 0;
  }
  element.scrollIntoView({block: 'nearest'});
}

/** The open dialog, or else the screen. */
async function front(page: Page): Promise<Page | Locator> {
  const dialog = page.getByRole('dialog');
  return (await dialog.count()) > 0 ? dialog : page;
}

export function heading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', {name, exact: true});
}

/** Presses buttons in turn. */
export async function tap(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await button(page, name).last().tap();
  }
}

/** Keeps a passing state on the screen: timers of this length wait for `work`. */
export async function lingering(
  page: Page,
  ms: number,
  work: () => Promise<void>,
): Promise<void> {
  const resume = await page.evaluateHandle(heldMs => {
    const {setTimeout: start, clearTimeout: cancel} = window;
    const held = new Map<unknown, () => void>();
    Object.assign(window, {
      setTimeout(callback: () => void, delay: number, ...rest: unknown[]) {
        if (delay !== heldMs) {
          return start(callback, delay, ...rest);
        }
        const id = start(() => {});
        held.set(id, callback);
        return id;
      },
      clearTimeout: (id: number) => held.delete(id) || cancel(id),
    });
    return () => {
      Object.assign(window, {setTimeout: start, clearTimeout: cancel});
      held.forEach(callback => callback());
    };
  }, ms);
  await work();
  await resume.evaluate(run => run());
}
