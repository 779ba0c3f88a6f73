import { createChatApi } from './chatApi.ts';
import { getPageLanguage, TRANSLATIONS } from './translations.ts';
import { createVisitorStore } from './visitorStore.ts';
import cssText from './widget.css';
import { createWidget } from './widget.ts';

async function mountWidget(script: HTMLOrSVGScriptElement | null): Promise<void> {
  const dealershipId = script?.dataset.dealership;
  if (!(script instanceof HTMLScriptElement) || !dealershipId) {
    throw new Error('The script tag has no data-dealership attribute');
  }
  const store = createVisitorStore(dealershipId);
  const api = createChatApi(new URL(`chat/${dealershipId}`, script.src).href, store);
  const profile = await api.getProfile();
  const language = getPageLanguage();

  // A constructed style sheet, unlike a <style> element, works under a page's strict Content-Security-Policy.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(cssText);
  const host = document.createElement('lanebell-chat');
  const shadowRoot = host.attachShadow({ mode: 'open' });
  shadowRoot.adoptedStyleSheets = [styleSheet];

  if (document.readyState === 'loading') {
    await new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
  }
  // A site can load the script twice, from its template and from a tag manager.
  if (document.querySelector(host.localName)) return;
  document.body.append(host);
  createWidget(shadowRoot, { api, store, profile, language, text: TRANSLATIONS[language] });
}

mountWidget(document.currentScript).catch((error) => {
  console.error(
    'Lanebell chat failed to load. Check that this origin is allowed under Account > Channels.',
    error,
  );
});
