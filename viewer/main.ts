import { openBrowserSocket } from './browserSocket';
import { applyTheme } from './page/applyTheme';
import { getElement } from './page/dom';
import { bindPairingForm } from './page/pairingForm';
import { bindPlanList } from './page/planList';
import { bindScanControls } from './page/scanControls';
import { bindStageControls } from './page/stageControls';
import { bindStatusView } from './page/statusView';
import { createViewerModel } from './viewerModel';

const model = createViewerModel(openBrowserSocket);

applyTheme();
bindPairingForm(model);
bindStatusView(model, bindScanControls(model));
bindPlanList(model);
bindStageControls(model);
getElement('page').hidden = false;
