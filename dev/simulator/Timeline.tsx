import type { ReactElement, ReactNode } from 'react';
import { API_PATH, type Delivery } from './simulatorApi';

export interface TimelineItem {
  isOwn: boolean;
  body: string;
  subject?: string | null;
  photoUrls?: string[];
  sortKey: number;
}

export function convertDelivery({ body, subject, photoUrls, sentAt = '' }: Delivery): TimelineItem {
  return {
    isOwn: false,
    body,
    subject,
    photoUrls: photoUrls.map((path) => API_PATH + path),
    sortKey: Date.parse(sentAt),
  };
}

export function Timeline({
  items,
  emptyState,
}: {
  items: TimelineItem[];
  emptyState?: ReactNode;
}): ReactElement {
  return (
    <div className="timeline">
      {items.length === 0 && emptyState}
      <div role="log">
        {items
          .toSorted((first, second) => first.sortKey - second.sortKey)
          .map(({ isOwn, body, subject, photoUrls = [] }, index) => (
            <div key={index} className="message" data-own={isOwn}>
              {photoUrls.map((url) => (
                <img key={url} src={url} alt="Photo" />
              ))}
              {body && (
                <p dir="auto">
                  {subject && <strong>{subject}</strong>}
                  {body}
                </p>
              )}
            </div>
          ))}
      </div>
    </div>
  );
}
