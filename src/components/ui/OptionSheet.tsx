import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform';
import { spacing } from '../../theme';
import { normalizeText } from '../../utils/normalizeText';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListItem, type ListItemProps } from './ListItem';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type OptionValue = string | number | null;

export interface Option<Value> extends Pick<
  ListItemProps,
  'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> {
  value: Value;
  label: string;
}

interface ListProps<Value> {
  options: readonly Option<Value>[];
  /** Omit for a menu of actions, which has no check mark. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  isSearchable?: boolean;
}

interface Props<Value> extends ListProps<Value> {
  isOpen: boolean;
  /** Called before `onSelect`, so that `onSelect` can open another sheet. */
  onClose: () => void;
  title: string;
  /** Content below the options, such as an Add button. */
  children?: ReactNode;
}

/** A sheet that picks one option and closes. */
export function OptionSheet<Value extends OptionValue>({
  isOpen,
  onClose,
  title,
  onSelect,
  children,
  ...listProps
}: Props<Value>): ReactElement {
  const { haptics } = usePlatform();

  function selectValue(value: Value): void {
    haptics.trigger('selection');
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isFullHeight={listProps.isSearchable}>
      <OptionList {...listProps} onSelect={selectValue} />
      {children}
    </Sheet>
  );
}

function OptionList<Value extends OptionValue>({
  options,
  selectedValue,
  onSelect,
  isSearchable,
}: ListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, subtitle = '' }) =>
    normalizeText(`${label} ${subtitle}`).includes(normalizeText(query.trim())),
  );
  const hasLeadingContent = options.some(({ icon, leading }) => Boolean(icon ?? leading));
  const isMenu = selectedValue === undefined;

  return (
    <>
      {isSearchable && <SearchField label={t('search')} value={query} onChangeText={setQuery} />}
      {matchingOptions.length > 0 && (
        <ListCard dividerInset={hasLeadingContent ? undefined : spacing.row}>
          {matchingOptions.map(({ value, label, ...itemProps }) => (
            <ListItem
              key={String(value)}
              {...itemProps}
              title={label}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : value === selectedValue}
              hasChevron={false}
              trailing={value === selectedValue && <Icon name="check" color="primary" />}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListCard>
      )}
      {query !== '' && matchingOptions.length === 0 && (
        <EmptyState tiles={[{ icon: 'magnify', tone: 'primary' }]} message={t('noMatches')} />
      )}
    </>
  );
}
