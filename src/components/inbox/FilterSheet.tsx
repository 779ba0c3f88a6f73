import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countActiveFilters, NO_FILTERS } from '../../store/inboxFilters';
import { Button, ChipGroup, ListCard, Section, Sheet, ToggleItem } from '../ui';
import { ChannelChips, StatusChips, type FilterProps } from './FilterChips';

interface Props extends FilterProps {
  isOpen: boolean;
  onClose: () => void;
}

const FLAGS = [
  { name: 'isMine', icon: 'account-outline', tone: 'info' },
  { name: 'needsAttention', icon: 'alert-circle-outline', tone: 'warning' },
  { name: 'aiHandled', icon: 'creation', tone: 'primary' },
] as const;

/** Edits the same filters as the chips. Each change applies at once, so the button only closes the sheet. */
export function FilterSheet({ isOpen, onClose, filters, onChange }: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const resetAction = {
    label: t('filters.reset'),
    isDisabled: countActiveFilters(filters) === 0,
    onPress: () => onChange(NO_FILTERS),
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.title')} action={resetAction}>
      <Section title={t('filters.channel')}>
        <ChipGroup>
          <ChannelChips filters={filters} onChange={onChange} />
        </ChipGroup>
      </Section>
      <Section title={t('filters.status')}>
        <ChipGroup>
          <StatusChips filters={filters} onChange={onChange} />
        </ChipGroup>
      </Section>
      <Section title={t('filters.showOnly')}>
        <ListCard>
          {FLAGS.map(({ name, icon, tone }) => (
            <ToggleItem
              key={name}
              icon={icon}
              tone={tone}
              title={t(`flags.${name}`)}
              isOn={filters[name]}
              onChange={(isOn) => onChange({ ...filters, [name]: isOn })}
            />
          ))}
        </ListCard>
      </Section>
      <Button label={t('filters.show')} onPress={onClose} />
    </Sheet>
  );
}
