import { useLayoutEffect, type ReactElement } from 'react';
import { useObservable } from '../src/hooks/useObservable';
import { DEV_OPTION_VALUES, devOptions, setDevOption, type DevOptionName } from './devOptions';

const OPTION_NAMES = Object.keys(DEV_OPTION_VALUES) as DevOptionName[];

/** Sets the stand-ins' query parameters and the size of the app's frame. */
export function DevToolbar(): ReactElement {
  const options = useObservable(devOptions);
  useLayoutEffect(() => {
    document.documentElement.dataset.frame = options.frame;
  }, [options.frame]);

  return (
    <>
      <p className="title">Browser stand-ins</p>
      {OPTION_NAMES.map(name => (
        <label key={name}>
          <span>{name}</span>
          <select
            name={name}
            value={options[name]}
            onChange={event => setDevOption(name, event.target.value)}
          >
            {DEV_OPTION_VALUES[name].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <a href="/viewer/" target="_blank">
        Open the headset viewer
      </a>
      <p>Choose the webcam tracker to use your own face.</p>
    </>
  );
}
