import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { legendColours, legendTextColours } from '../../src/config/theme';
import type { Guidance } from '../../src/domain/guidance/guidanceSchema';
import {
  getEffectName,
  getProductName,
  getRegionName,
  LEGEND,
  NOTICES,
} from '../../src/domain/guidance/phrases';
import { formatStepCounts } from '../../src/domain/plan/planSteps';
import { skipRepeatedCalls } from '../skipRepeatedCalls';
import { PLAN_TITLE } from '../statusMessages';
import type { ViewerModel } from '../viewerModel';
import { createElement, createIcon, getElement, setText } from './dom';

function createRow(item: Guidance, stepNumber: number, onPress: () => void): HTMLElement {
  const mark = item.colour === 'mint' ? createIcon(faLeaf) : String(stepNumber);
  const badge = createElement('span', 'badge', mark);
  badge.style.background = legendColours[item.colour];
  const effect = createElement('span', 'label', `${getEffectName(item.effect)}.`);
  effect.style.color = legendTextColours[item.colour];
  const title = createElement(
    'span',
    'row-title',
    createElement('span', 'subheading', getRegionName(item.region)),
    createElement('span', 'caption secondary', getProductName(item.productCategory)),
  );
  const reason = createElement('span', 'secondary', effect, ' ', item.reason);
  const button = createElement('button', 'row', badge, title, reason);
  button.addEventListener('click', onPress);
  return createElement('li', '', button);
}

function renderLegend(): void {
  const entries = LEGEND.map(({ colour, name, meaning }) => {
    const dot = createElement('span', 'dot');
    dot.style.background = legendColours[colour];
    const text = createElement('span', '', createElement('b', '', name), ` · ${meaning}`);
    return createElement('p', 'legend-entry secondary', dot, text);
  });
  getElement('legend').append(
    createElement('h2', 'subheading', NOTICES.mapColours),
    ...entries,
    createElement('p', 'caption secondary', NOTICES.mapColoursDetail),
  );
}

/** Lists the streamed plan and scrolls to its selection. */
export function bindPlanList(model: ViewerModel): void {
  const list = getElement('plan-rows');
  const renderRows = skipRepeatedCalls((guidance: Guidance[]) => {
    setText('plan-summary', formatStepCounts(guidance));
    list.replaceChildren(
      ...guidance.map((item, index) =>
        createRow(item, index + 1, () => model.toggleSelection(index)),
      ),
    );
  });
  const renderPlan = skipRepeatedCalls((guidance: Guidance[] = [], selectedIds: string[] = []) => {
    renderRows(guidance);
    list.querySelectorAll('button').forEach((button, index) => {
      button.ariaPressed = String(selectedIds.includes(guidance[index].id));
    });
    list.querySelector('[aria-pressed="true"]')?.scrollIntoView({ block: 'nearest' });
  });
  setText('plan-title', PLAN_TITLE);
  renderLegend();
  model.subscribe(({ content }) => renderPlan(content?.guidance, content?.selectedGuidanceIds));
}
