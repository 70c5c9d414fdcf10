import { createObservable } from '../src/domain/observable';

/** The values of each query parameter; the first is the default. */
export const DEV_OPTION_VALUES = {
  tracker: ['replay', 'webcam', 'lost', 'lowLight', 'unsupported'],
  face: ['face1', 'face2', 'face3', 'face4', 'face5', 'face6'],
  camera: ['allowed', 'denied'],
  storage: ['available', 'full'],
  network: ['wifi', 'cellular', 'offline'],
  frame: ['phone', 'smallPhone', 'tablet', 'tabletLandscape', 'window'],
} as const;

export type DevOptionName = keyof typeof DEV_OPTION_VALUES;
type DevOptions = { [Name in DevOptionName]: (typeof DEV_OPTION_VALUES)[Name][number] };

function parseDevOptions(): DevOptions {
  const parameters = new URLSearchParams(location.search);
  return Object.fromEntries(
    Object.entries(DEV_OPTION_VALUES).map(([name, values]) => {
      const requestedValue = parameters.get(name)?.trim().toLowerCase();
      const value = values.find(candidate => candidate.toLowerCase() === requestedValue);
      if (requestedValue && !value) {
        console.warn(`${name} must be one of ${values.join(', ')}, received "${requestedValue}"`);
      }
      return [name, value ?? values[0]];
    }),
  ) as DevOptions;
}

/** The page's query parameters. It follows `popstate`, so options change without a reload. */
export const devOptions = createObservable(parseDevOptions());

window.addEventListener('popstate', () => devOptions.setValue(parseDevOptions()));

export function setDevOption(name: DevOptionName, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  url.searchParams.delete(name, DEV_OPTION_VALUES[name][0]);
  history.replaceState(null, '', url);
  devOptions.setValue(parseDevOptions());
}
