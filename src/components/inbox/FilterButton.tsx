import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countActiveFilters } from '../../store/inboxFilters';
import { CountBadge, IconButton } from '../ui';
import type { FilterProps } from './FilterChips';
import { FilterSheet } from './FilterSheet';

/** Opens the filter sheet. Its badge reveals active filters whose chips are scrolled out of view. */
export function FilterButton({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('inbox');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countActiveFilters(filters);

  return (
    <View>
      <IconButton
        icon="tune-variant"
        label={t('filters.button', { count })}
        variant={count > 0 ? 'secondary' : 'surface'}
        size={46}
        iconSize={20}
        onPress={() => setIsSheetOpen(true)}
      />
      <CountBadge count={count} size="small" style={styles.badge} />
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: -2, pointerEvents: 'none' },
});
