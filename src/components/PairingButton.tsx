import type { ReactElement } from 'react';

export function PairingButton(): ReactElement | null {
  return null;
}
