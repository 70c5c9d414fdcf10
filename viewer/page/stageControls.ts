import { faArrowsToDot } from '@fortawesome/free-solid-svg-icons/faArrowsToDot';
import { faCube } from '@fortawesome/free-solid-svg-icons/faCube';
import { faVrCardboard } from '@fortawesome/free-solid-svg-icons/faVrCardboard';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import type { Stage } from '../stage';
import type { ViewerModel } from '../viewerModel';
import { createIcon, getElement, setText } from './dom';

/** In order of preference. */
const IMMERSIVE_MODES = [
  { mode: 'immersive-ar', label: 'Enter AR' },
  { mode: 'immersive-vr', label: 'Enter VR' },
] as const;

type ImmersiveMode = (typeof IMMERSIVE_MODES)[number];

async function findImmersiveMode(): Promise<ImmersiveMode | undefined> {
  const results = await Promise.all(
    IMMERSIVE_MODES.map(({ mode }) => navigator.xr?.isSessionSupported(mode).catch(() => false)),
  );
  return IMMERSIVE_MODES.find((_, index) => results[index]);
}

/** Shows the element `id` only while the host has accepted the viewer. */
function showWhileConnected(model: ViewerModel, id: string): void {
  const updateVisibility = skipRepeatedCalls((status: string) => {
    getElement(id).hidden = status !== 'connected' && status !== 'streaming';
  });
  model.subscribe(({ status }) => updateVisibility(status));
  updateVisibility(model.getValue().status);
}

function bindImmersiveButton(
  model: ViewerModel,
  stage: Stage,
  { mode, label }: ImmersiveMode,
): void {
  const button = getElement<HTMLButtonElement>('enter-immersive');
  button.append(createIcon(faVrCardboard), label);
  button.addEventListener('click', async () => {
    button.disabled = true;
    setText('immersive-error', '');
    try {
      await stage.enterImmersiveView(mode);
    } catch {
      setText(
        'immersive-error',
        'The immersive view did not start. Allow it in this site’s settings, then try again.',
      );
    } finally {
      button.disabled = false;
    }
  });
  showWhileConnected(model, 'enter-immersive');
  showWhileConnected(model, 'immersive-error');
}

/** Loads the 3D view after the rest of the page, which works without it. */
export async function bindStageControls(model: ViewerModel): Promise<void> {
  const stage = await import('../stage')
    .then(({ createStage }) => createStage(getElement('scene'), model))
    .catch(reportError);
  if (!stage) {
    getElement('scene').hidden = true;
    getElement('scene-problem').hidden = false;
    getElement('scene-problem-icon').append(createIcon(faCube));
    return;
  }
  getElement('recentre').prepend(createIcon(faArrowsToDot));
  getElement('recentre').addEventListener('click', stage.resetCamera);
  showWhileConnected(model, 'recentre');
  showWhileConnected(model, 'orbit-hint');
  const immersiveMode = await findImmersiveMode();
  if (immersiveMode) {
    bindImmersiveButton(model, stage, immersiveMode);
  }
}
