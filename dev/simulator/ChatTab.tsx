import type { ReactElement } from 'react';
import { Icon } from './controls';
import siteTemplate from './dealershipSite.html?raw';
import fontsUrl from './fonts.css?url';
import type { Dealership } from './simulatorApi';

/** A stand-in for the dealership's website, with the real widget added by its script tag. */
export function ChatTab({ dealership }: { dealership: Dealership }): ReactElement {
  const siteHtml = siteTemplate
    .replace('FONTS_URL', fontsUrl)
    .replaceAll('DEALERSHIP_ID', dealership.id)
    .replaceAll('DEALERSHIP_NAME', () => dealership.name.replaceAll('<', '&lt;'));
  return (
    <>
      <header className="address-bar">
        <p>
          <Icon name="lock" /> The dealership’s website
        </p>
      </header>
      <iframe title="Dealership website" srcDoc={siteHtml} />
    </>
  );
}
