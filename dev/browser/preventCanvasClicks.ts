/** A browser follows a tap with a click, which would target the screen that the tap has opened. */
export function preventCanvasClicks(): void {
  document.addEventListener("touchend", (event) => {
    const isOnCanvas =
      event.target instanceof Element && event.target.closest('[data-testid="graph-touch-area"]');
    if (isOnCanvas && event.cancelable) event.preventDefault();
  });
}
