import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

export const CONTROLS = [
  ...['button', 'radio', 'checkbox', 'switch', 'tab', 'link'].map(
    role => `[role=${role}]`,
  ),
  'input, textarea, select',
].join();

export async function seriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    // The app has no frames, so axe needs no second page to gather them in.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ (class|style)=".*?"/g, '')} ${failureSummary}`,
      ),
    );
}

/** Runs in the page: controls that a finger or a screen reader cannot use. */
export function controlFaults({
  controls,
  least,
}: {
  controls: string;
  least: number;
}): string[] {
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const scrolls = (view: Element | null): boolean =>
    view !== null &&
    (getComputedStyle(view).overflow.includes('auto') ||
      scrolls(view.parentElement));

  function faultOf(element: HTMLElement): string | false {
    if (!element.matches(controls)) {
      const pressable = getComputedStyle(element).cursor === 'pointer';
      return pressable && !element.closest(controls) && 'has no role';
    }
    const {offsetWidth: width, offsetHeight: height} = element;
    const {left, top, right, bottom} = element.getBoundingClientRect();
    const beyond = Math.max(
      -left,
      -top,
      right - innerWidth,
      bottom - innerHeight,
    );
    return (
      (!element.ariaLabel?.trim() && 'has no label') ||
      (Math.min(width, height) < least && `is ${width}×${height}`) ||
      (beyond > 1 && !scrolls(element) && 'is off the screen')
    );
  }

  return [...front.querySelectorAll<HTMLElement>(':not(svg, svg *)')]
    .filter(element => element.checkVisibility())
    .flatMap(element => {
      const fault = faultOf(element);
      return fault
        ? `“${element.ariaLabel ?? element.textContent}” ${fault}`
        : [];
    });
}

/**
 * Runs in the page: text that cannot be read whole. The `typed` name may end
 * in an ellipsis or break where it stands alone.
 */
export function textFaults(typed: string): string[] {
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const range = document.createRange();

  function brokenWord(text: Text): string | undefined {
    // Web addresses and package names may break anywhere.
    const prose = text.data.replace(/\S*[/@]\S*/g, ({length}) =>
      ' '.repeat(length),
    );
    return [...prose.matchAll(/[\p{L}\p{N}]{2,}/gu)].find(
      ({0: word, index}) => {
        // From the second letter: after a soft hyphen, the first has a box on each line.
        range.setStart(text, index + Number(prose[index - 1] === '\u00AD'));
        range.setEnd(text, index + word.length);
        const tops = [...range.getClientRects()].map(({top}) => top);
        return Math.max(...tops) - Math.min(...tops) > 8;
      },
    )?.[0];
  }

  function overflowOf(text: Text): string | undefined {
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    const {fontSize} = getComputedStyle(text.parentElement!);
    // A line's box is taller than its letters, and holds the space that ends it.
    const slack = parseFloat(fontSize) * 0.3;
    let [sideways, upright] = [true, true];
    for (let view = text.parentElement; view; view = view.parentElement) {
      const {overflowX, overflowY, backgroundColor} = getComputedStyle(view);
      sideways &&= overflowX !== 'auto';
      upright &&= overflowY !== 'auto';
      const box = view.getBoundingClientRect();
      const over = Math.max(
        sideways ? Math.max(box.left - ink.left, ink.right - box.right) : 0,
        upright ? Math.max(box.top - ink.top, ink.bottom - box.bottom) : 0,
      );
      const hasEdge =
        overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (hasEdge && over > slack) {
        return `runs ${Math.round(over)} pt out of its box`;
      }
    }
  }

  function faultOf(text: Text): string | undefined {
    const block = text.parentElement!.closest(':not(span, tspan)')!;
    if (text.data === typed) {
      return block.clientWidth < 32 ? 'has no room' : undefined;
    }
    if (
      getComputedStyle(block).textOverflow === 'ellipsis' &&
      (block.scrollWidth > block.clientWidth ||
        block.scrollHeight > block.clientHeight + 8)
    ) {
      return 'is cut short';
    }
    const word = brokenWord(text);
    return word ? `breaks inside “${word}”` : overflowOf(text);
  }

  const faults = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    const fault =
      text.data.trim() &&
      text.parentElement!.checkVisibility({opacityProperty: true}) &&
      faultOf(text);
    if (fault) {
      faults.push(`“${text.data.slice(0, 60)}” ${fault}`);
    }
  }
  return faults;
}
