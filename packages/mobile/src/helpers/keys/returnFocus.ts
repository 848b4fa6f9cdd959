// Gives the keyboard's focus back to a control, if it went missing with a sheet or screen that closed.
export function returnFocus(control: HTMLElement | null) {
  if (!control) return;
  // What lay beneath takes no focus until it has been drawn again.
  requestAnimationFrame(() => {
    if (document.activeElement === document.body)
      control.focus({ preventScroll: true });
  });
}
