import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function getElement<Type extends HTMLElement = HTMLElement>(id: string): Type {
  const element = document.getElementById(id);
  if (!element) {
    throw new RangeError(`id must name an element of index.html, received "${id}"`);
  }
  return element as Type;
}

/** A string in `children` becomes a text node; it is never parsed as HTML. */
export function createElement(
  tagName: keyof HTMLElementTagNameMap,
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

/** Returns a decorative icon in the current text colour. */
export function createIcon({ icon: [width, height, , , pathData] }: IconDefinition): SVGElement {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', String(pathData));
  const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
  svg.setAttribute('viewBox', `0 0 ${width} ${height}`);
  svg.setAttribute('aria-hidden', 'true');
  svg.append(path);
  return svg;
}

/** Leaves equal text alone, so that a live region does not announce it again. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
