import type { Observable } from '../../src/domain/observable';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import { getStatusMessage, type StatusMessage } from '../statusMessages';
import type { ViewerModel, ViewerSnapshot } from '../viewerModel';
import { createIcon, getElement, setText } from './dom';

type Status = ViewerSnapshot['status'];

const SECTION_IDS = ['pairing', 'status', 'plan'] as const;

const CHIP_LABELS: Partial<Record<Status | 'scanning', string>> = {
  idle: 'Example',
  scanning: 'Hold the phone upright, in the frame',
  connecting: 'Connecting',
  connected: 'Connected',
  streaming: 'Streaming',
};

function renderSheet(isIdle: boolean, message: StatusMessage | null): void {
  const sectionId = isIdle ? 'pairing' : message ? 'status' : 'plan';
  SECTION_IDS.forEach(id => {
    getElement(id).hidden = id !== sectionId;
  });
  if (message) {
    getElement('status-icon').replaceChildren(createIcon(message.icon));
    setText('status-title', message.title);
    setText('status-message', message.message);
  }
  getElement('actions').hidden = isIdle;
  getElement('session-action').classList.toggle('primary', Boolean(message?.isFinal));
  setText('session-action', message?.actionLabel ?? 'Disconnect');
  // The control that had the focus may now be hidden.
  if (document.activeElement === document.body || !document.activeElement?.checkVisibility()) {
    getElement(sectionId).querySelector('h1')?.focus();
  }
}

/** Shows the section, the chip and the action that belong to the status of `model`. */
export function bindStatusView(model: ViewerModel, isScanning: Observable<boolean>): void {
  function renderChip(): void {
    const status = isScanning.getValue() ? 'scanning' : model.getValue().status;
    getElement('page').dataset.status = status;
    setText('status-chip', CHIP_LABELS[status] ?? 'Not connected');
  }

  const updateSheet = skipRepeatedCalls(renderSheet);
  model.subscribe(snapshot => updateSheet(snapshot.status === 'idle', getStatusMessage(snapshot)));
  model.subscribe(renderChip);
  isScanning.subscribe(renderChip);
  renderChip();
  getElement('session-action').addEventListener('click', model.leaveSession);
}
