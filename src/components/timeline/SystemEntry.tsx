import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../api/generated';
import { formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { Text } from '../ui';

interface Props {
  message: Message;
}

export function SystemEntry({ message }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const { systemEntry, authorId, authorName, body, createdAt } = message;

  function describeEntry(): string {
    if (!systemEntry) return body;
    const isSelfAssigned = systemEntry.type === 'assigned' && systemEntry.assigneeId === authorId;
    return t(`systemEntries.${isSelfAssigned ? 'selfAssigned' : systemEntry.type}`, {
      author: authorName ? getFirstName(authorName) : t('systemEntries.automaticAuthor'),
      assignee: getFirstName(systemEntry.assigneeName ?? ''),
    });
  }

  return (
    <Text variant="caption" color="textMuted" align="center">
      {describeEntry()} · {formatTime(createdAt)}
    </Text>
  );
}
