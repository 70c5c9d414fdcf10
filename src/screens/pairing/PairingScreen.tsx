import type { ReactElement } from 'react';

export function PairingScreen(): ReactElement | null {
  return null;
}
