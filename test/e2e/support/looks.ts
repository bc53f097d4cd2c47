import type {CDPSession, Page} from '@playwright/test';
import {createTranslator} from '../../../src/i18n';
import {LANGUAGES, type Language} from '../../../src/types/preferences';
import {SIZES} from './device';

export type SizeName = keyof typeof SIZES;

/** One way of showing whatever is on the screen. */
export interface Look {
  size: SizeName;
  language: Language;
  textScale: number;
  notches?: boolean;
  keyboard?: boolean;
}

/** The look that the drivers in this folder can read. */
export const PLAIN: Look = {size: 'small', language: 'en', textScale: 1};

const INSETS: Record<SizeName, Record<string, number>> = {
  small: {top: 24, bottom: 24},
  phone: {top: 47, bottom: 34},
  tablet: {top: 24, bottom: 20},
  landscape: {top: 24, bottom: 20, left: 32},
};

const KEYBOARD_HEIGHT: Record<SizeName, number> = {
  small: 270,
  phone: 336,
  tablet: 320,
  landscape: 400,
};

function lengthOf(language: Language): number {
  const strings =
    createTranslator(language).getResourceBundle(language, 'translation') ?? {};
  return JSON.stringify({...strings, figures: undefined}).length;
}

export const [LONGEST_LANGUAGE] = [...LANGUAGES].sort(
  (a, b) => lengthOf(b) - lengthOf(a),
);

declare global {
  /** The props of the components around an element, innermost first. */
  function propsAround(element: Element): Record<string, any>[];
}

/** Runs in the page. The DOM keeps no trace of the props that only phones use. */
export function exposeProps(): void {
  window.propsAround = element => {
    const lineage = [];
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber?.return; fiber = fiber.return) {
      lineage.unshift(fiber);
    }
    // React keeps two copies of each, and only the way down finds those on show.
    let shown = fiber?.stateNode.current;
    return lineage
      .map(either => {
        shown = shown.child;
        while (shown !== either && shown !== either.alternate) {
          shown = shown.sibling;
        }
        return shown.memoizedProps ?? {};
      })
      .reverse();
  };
}

/** Runs in the page: the device's language changes under the running app. */
async function speak(language: Language): Promise<void> {
  const {i18n} = propsAround(document.querySelector('[dir=auto]')!).find(
    props => props.i18n,
  )!;
  if (i18n.language !== language) {
    Object.defineProperty(navigator, 'languages', {
      value: [language],
      configurable: true,
    });
    await i18n.changeLanguage(language);
  }
}

/** Runs in the page, and sizes text as a phone does: react-native-web does not. */
function scaleText(scale: number): void {
  // An animation overrides a style without touching what React has set.
  document
    .getAnimations()
    .filter(({id}) => id === 'text scale')
    .forEach(animation => animation.cancel());
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir], [dir] span, select'),
  ]
    .filter(text => text.checkVisibility())
    .map(text => {
      const around = propsAround(text);
      const own = around.slice(0, -propsAround(text.parentElement!).length);
      const {fontSize, lineHeight} = getComputedStyle(text);
      return {text, fontSize, lineHeight, props: Object.assign({}, ...own)};
    });
  for (const {text, fontSize, lineHeight, props} of texts) {
    const resize = (by: number) => {
      const sizes = {
        fontSize: `${parseFloat(fontSize) * by}px`,
        lineHeight: lineHeight.replace(/[\d.]+/, px => String(+px * by)),
      };
      text.animate([sizes, sizes], {id: 'text scale', fill: 'both'});
    };
    let by =
      props.allowFontScaling === false
        ? 1
        : Math.min(scale, props.maxFontSizeMultiplier || scale);
    if (by !== 1) {
      resize(by);
    }
    const least = by * (props.minimumFontScale ?? 0.5);
    while (
      props.adjustsFontSizeToFit &&
      by > least &&
      (text.scrollWidth > text.clientWidth ||
        text.scrollHeight > text.clientHeight + 2)
    ) {
      by = Math.max(least, by - 0.05);
      resize(by);
    }
  }
}

/** Runs in the page until it has been still for some frames. Says whether it changed. */
async function settle(stillFrames: number): Promise<boolean> {
  await document.fonts.ready;
  let [frame, lastChange] = [0, -1];
  const changes = new MutationObserver(() => (lastChange = frame));
  changes.observe(document, {subtree: true, childList: true, attributes: true});
  for (; frame < 30 && frame <= lastChange + stillFrames; frame++) {
    await new Promise(next => requestAnimationFrame(() => setTimeout(next)));
    // The safe-area library hears of new insets at the end of a transition.
    if (document.getAnimations().some(each => each instanceof CSSTransition)) {
      lastChange = frame;
    }
  }
  changes.disconnect();
  return lastChange >= 0;
}

const worn = new WeakMap<Page, {look: Look; session: CDPSession}>();

/** Changes the look and leaves the app where it is. Needs `exposeProps`. */
export async function wear(page: Page, look: Look): Promise<void> {
  const {size, language, textScale, notches, keyboard} = look;
  if (worn.get(page)?.look === look) {
    return;
  }
  const session =
    worn.get(page)?.session ?? (await page.context().newCDPSession(page));
  worn.set(page, {look, session});
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: notches ? {...INSETS[size], ...(keyboard && {bottom: 0})} : {},
  });
  const height = SIZES[size].height - (keyboard ? KEYBOARD_HEIGHT[size] : 0);
  if (page.viewportSize()!.height !== height) {
    await page.setViewportSize({...SIZES[size], height});
  }
  await page.evaluate(speak, language);
  await settleText(page, textScale);
}

/** Scales whatever text is now on the screen. */
export async function settleText(page: Page, textScale: number): Promise<void> {
  // Scaled text can change what the app measures, and so the text that it draws.
  for (let pass = 0, changed = true; changed && pass < 4; pass++) {
    await page.evaluate(scaleText, textScale);
    changed = await page.evaluate(settle, pass === 0 ? 3 : 2);
  }
}
