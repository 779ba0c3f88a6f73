const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Stroked paths on a 24 by 24 grid. */
const ICON_PATHS = {
  bell: 'M3 19h18M5 15.5a7 7 0 0 1 14 0zM12 8.5v-3M10 5.5h4',
  chat: 'M7 4h10a4 4 0 0 1 4 4v5a4 4 0 0 1-4 4h-5l-5 4v-4a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM8 9h8M8 12.5h5',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2',
  close: 'm6 6 12 12M18 6 6 18',
  mobile:
    'M9 3h6a2.5 2.5 0 0 1 2.5 2.5v13A2.5 2.5 0 0 1 15 21H9a2.5 2.5 0 0 1-2.5-2.5v-13A2.5 2.5 0 0 1 9 3zM11 17.5h2',
  phone:
    'M6 4h2.5l2 4.5-2.2 1.8a11 11 0 0 0 5.4 5.4l1.8-2.2 4.5 2V18a2 2 0 0 1-2 2A14 14 0 0 1 4 6a2 2 0 0 1 2-2z',
  send: 'M12 19V5M6 11l6-6 6 6',
};

type Child = Node | string | false | null;

/** Strings become text nodes, so nothing that a visitor or a staff member types is parsed as HTML. */
export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  attributes: Record<string, string> = {},
  ...children: Child[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children.filter((child) => child !== false && child !== null));
  return element;
}

export function createIcon(name: keyof typeof ICON_PATHS): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', ICON_PATHS[name]);
  return icon;
}
