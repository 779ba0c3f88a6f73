import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview } from '../../api/generated';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { ListCard, Section } from '../ui';
import { ImportDateOrderItem } from './ImportDateOrderItem';
import { StatusRow } from './StatusRow';

type LastImport = ChannelOverview['lastImport'];

const STATUS_TONES = { none: 'neutral', complete: 'success', partial: 'warning', failed: 'danger' } as const;

export function LastImportSection({ lastImport }: { lastImport: LastImport }): ReactElement {
  const { t } = useTranslation('channels');
  const status = getImportStatus(lastImport);

  function getDetail(): string {
    if (!lastImport) return t('import.noneDetail');
    const { createdAt, fileName, orderCount, rejectedCount, failureMessage } = lastImport;
    const lines = [
      `${formatRelativeDay(createdAt)}, ${formatTime(createdAt)} · ${fileName}`,
      failureMessage ?? t('import.orders', { count: orderCount }),
    ];
    if (status === 'partial') lines.push(t('import.skippedRows', { count: rejectedCount }));
    return lines.join('\n');
  }

  return (
    <Section title={t('import.sectionTitle')}>
      <ListCard>
        <StatusRow
          icon="file-import"
          tone="info"
          title={t('import.title')}
          detail={getDetail()}
          statusLabel={t(`import.status.${status}`)}
          statusTone={STATUS_TONES[status]}
        />
        <ImportDateOrderItem />
      </ListCard>
    </Section>
  );
}

function getImportStatus(lastImport: LastImport): keyof typeof STATUS_TONES {
  if (!lastImport) return 'none';
  if (lastImport.failureMessage !== null) return 'failed';
  return lastImport.rejectedCount > 0 ? 'partial' : 'complete';
}
