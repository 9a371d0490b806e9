const MAX_CLICK_DISTANCE = 10;

/** A browser follows a tap with a click, which would land on the screen that the tap has opened. */
function preventClickAfterCanvasTap(): void {
  document.addEventListener("touchend", (event) => {
    const isOnCanvas =
      event.target instanceof Element && event.target.closest('[data-testid="graph-touch-area"]');
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}

/** A mouse drag ends with a click, which would open the row that it has swiped. */
function preventClickAfterDrag(): void {
  let start = { x: 0, y: 0 };

  function stopClickAfterDrag(event: MouseEvent) {
    const isFromKeyboard = event.detail === 0;
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (!isFromKeyboard && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  document.addEventListener("mousedown", (event) => (start = event), { capture: true });
  document.addEventListener("click", stopClickAfterDrag, { capture: true });
}

/** Turns off the reactions to a gesture that a browser has and a phone does not. */
export function preventBrowserGestures(): void {
  preventClickAfterCanvasTap();
  preventClickAfterDrag();
  // A horizontal swipe would go back in the browser's history.
  document.documentElement.style.overscrollBehavior = "none";
}
