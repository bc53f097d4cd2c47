/**
 * A browser follows a tap with a burst of mouse events, which delays the next
 * frame and lands on whatever the tap has just opened. A phone sends none.
 */
export function withholdMouseEventsAfterTaps(): void {
  addEventListener('touchend', event => {
    const isOnButton = (event.target as Element).closest('button');
    if (isOnButton && event.cancelable) {
      event.preventDefault();
    }
  });
}
