/**
 * Withholds tab switches from `AppState` until the returned function is called. The viewer's tab
 * stands in for a second device, so showing it must not send the phone app to the background.
 * A `visibilitychange` event dispatched by a script still does.
 */
export function keepInForeground(): () => void {
  const withholdEvent = (event: Event): void => {
    if (event.isTrusted && document.hidden) {
      event.stopImmediatePropagation();
    }
  };
  window.addEventListener('visibilitychange', withholdEvent, { capture: true });
  return () => {
    window.removeEventListener('visibilitychange', withholdEvent, { capture: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
}
