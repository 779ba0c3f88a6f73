import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerSearchResult } from '../../api/generated';
import { MAX_QUERY_LENGTH } from '../../api/inbox';
import { useCustomerSearch } from '../../hooks/useCustomerSearch';
import { sizes } from '../../theme';
import { formatCustomerName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import {
  Avatar,
  EmptyState,
  ErrorState,
  ListCard,
  ListItem,
  SearchField,
  Section,
  SkeletonList,
} from '../ui';

interface SelectionProps {
  onSelect: (customer: CustomerSearchResult) => void;
  /** Disables the customers who have no phone number. */
  isPhoneRequired?: boolean;
}

interface Props extends SelectionProps {
  /** Renders an alternative to the results, such as "Text this number" or "Add a customer". */
  renderAction?: (query: string) => ReactNode;
  /** Tells the user what to do when no customer is found. */
  emptyHint?: string;
  autoFocus?: boolean;
}

/** A search field and its results, for the content of a `ScreenLayout` or a `Sheet`. */
export function CustomerPicker({
  renderAction,
  emptyHint,
  autoFocus,
  ...selectionProps
}: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();
  const { data: customers, error, isLoading, reload } = useCustomerSearch(query);
  const action = renderAction?.(query);

  function renderResults(): ReactElement {
    if (error)
      return <ErrorState message={t('picker.loadFailed')} error={error} onRetry={() => void reload()} />;
    if (!customers || (customers.length === 0 && isLoading)) return <SkeletonList />;
    if (customers.length === 0) {
      return (
        <EmptyState
          tiles={[{ icon: 'account-search-outline', tone: 'primary' }]}
          message={t(query ? 'picker.noMatches' : 'picker.empty')}
          detail={action ? undefined : emptyHint}
        />
      );
    }
    return (
      <Section title={t(query ? 'picker.results' : 'picker.recent')}>
        <ListCard>
          {customers.map((customer) => (
            <CustomerItem key={customer.id} customer={customer} {...selectionProps} />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={queryText}
        onChangeText={setQueryText}
        maxLength={MAX_QUERY_LENGTH}
        isLoading={isLoading && query !== ''}
        autoFocus={autoFocus}
      />
      {action}
      {renderResults()}
    </>
  );
}

function CustomerItem({
  customer,
  onSelect,
  isPhoneRequired = false,
}: SelectionProps & { customer: CustomerSearchResult }): ReactElement {
  const { t } = useTranslation('inbox');
  const { name, phones, emails } = customer;
  const title = formatCustomerName({ name, phone: phones[0], email: emails[0] });
  const contact = [...phones.map(formatPhoneNumber), ...emails].find((text) => text !== title);
  const isDisabled = isPhoneRequired && phones.length === 0;

  return (
    <ListItem
      leading={<Avatar name={name} size={sizes.iconTile} />}
      title={title}
      subtitle={isDisabled ? t('picker.noPhone') : contact}
      isDisabled={isDisabled}
      onPress={() => onSelect(customer)}
    />
  );
}
