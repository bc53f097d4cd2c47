import type {Spot} from '../touch';

export interface Control {
  /** Its place among the page's controls. */
  index: number;
  label: string;
  tag: string;
  /** Shared by controls that do the same job, such as the tiles of a list. */
  job: string;
}

export interface Sight {
  /** Empty when the app shows no screen of its stack: it has crashed. */
  route: string;
  dialog?: string;
  controls: Control[];
}

/** Runs in the page and gives its `Sight` as JSON, which crosses faster than an object. */
export function survey(selector: string): string {
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const route = [...document.querySelectorAll('#app div')]
    .filter(view => view.checkVisibility())
    .reduceRight<string>(
      (found, view) =>
        found ||
        (propsAround(view).find(props => props.route?.name)?.route.name ?? ''),
      '',
    );
  const controls = [...document.querySelectorAll(selector)].flatMap(
    (element, index) => {
      if (
        !element.checkVisibility() ||
        element.ariaDisabled === 'true' ||
        dialog?.contains(element) === false
      ) {
        return [];
      }
      const handlers = propsAround(element).map(({onPress}) => onPress ?? '');
      const {ariaLabel, role, tagName: tag} = element;
      const job = [route, role ?? tag, handlers.join('')].join();
      return {index, label: ariaLabel ?? '', tag, job};
    },
  );
  return JSON.stringify({route, dialog: dialog?.ariaLabel, controls});
}

/** Runs in the page: scrolls to a control, unless it has gone, and gives its middle. */
export function aimAt([selector, index]: readonly [string, number]): Spot {
  const element = document.querySelectorAll(selector)[index] ?? document.body;
  element.scrollIntoView({block: 'nearest', inline: 'nearest'});
  const {x, y, width, height} = element.getBoundingClientRect();
  return {x: x + width / 2, y: y + height / 2};
}

/** Runs in the page. Chromium's drop-down swallows the lifting of a finger, which then stays down. */
export function keepDropDownsShut(): void {
  addEventListener('mousedown', event => {
    if (event.target instanceof HTMLSelectElement) {
      event.preventDefault();
    }
  });
}
