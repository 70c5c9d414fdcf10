import { parseTypedAddress, parseTypedCode } from '../../src/domain/pairing/pairingAddress';
import type { ParseResult } from '../../src/domain/pairing/parseResult';
import type { ViewerModel } from '../viewerModel';
import { getElement, setText } from './dom';

/** Returns the parsed value of the input `id`, or shows the cause beside it and returns null. */
function readField<Value>(
  id: string,
  parseText: (text: string) => ParseResult<Value>,
): Value | null {
  const result = parseText(getElement<HTMLInputElement>(id).value);
  showFieldError(id, result.isValid ? '' : result.message);
  return result.isValid ? result.value : null;
}

function showFieldError(id: string, message: string): void {
  getElement(id).ariaInvalid = String(message !== '');
  setText(`${id}-error`, message);
}

/** Connects with a typed address and code. */
export function bindPairingForm(model: ViewerModel): void {
  const form = getElement('pairing-form');
  form.addEventListener('input', event => showFieldError((event.target as Element).id, ''));
  form.addEventListener('submit', event => {
    event.preventDefault();
    const address = readField('address', parseTypedAddress);
    const code = readField('code', parseTypedCode);
    if (address && code) {
      model.connect({ ...address, code });
    } else {
      const invalidInput = getElement(address ? 'code' : 'address');
      invalidInput.focus({ preventScroll: true });
      // The parent also holds the error, which `focus` would leave out of view.
      invalidInput.parentElement?.scrollIntoView({ block: 'center' });
    }
  });
  model.subscribe(({ status }) => {
    // An accepted code cannot be used again; a refused one stays, so that it can be corrected.
    if (status === 'connected') {
      getElement<HTMLInputElement>('code').value = '';
    }
  });
}
