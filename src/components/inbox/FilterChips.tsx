import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { zChannel, zConversationStatus } from '../../api/generated/zod.gen';
import type { InboxFilters } from '../../api/inbox';
import { countActiveFilters, NO_FILTERS } from '../../store/inboxFilters';
import { spacing } from '../../theme';
import { Chip } from '../ui';
import { CHANNEL_BADGES } from './channelBadges';

export interface FilterProps {
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

interface Props extends FilterProps {
  /** Shown in the "Needs attention" chip unless it is zero. */
  attentionCount: number;
}

const FLAG_NAMES = ['needsAttention', 'isMine', 'aiHandled'] as const;

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}

export function FilterChips({ filters, onChange, attentionCount }: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const scrollViewRef = useRef<ScrollView>(null);
  const isUnfiltered = countActiveFilters(filters) === 0;

  useEffect(() => {
    if (isUnfiltered) scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isUnfiltered]);

  function formatFlagLabel(name: (typeof FLAG_NAMES)[number]): string {
    const label = t(`flags.${name}`);
    return name === 'needsAttention' && attentionCount > 0 ? `${label} · ${attentionCount}` : label;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('filters.all')} isSelected={isUnfiltered} onPress={() => onChange(NO_FILTERS)} />
      {FLAG_NAMES.map((name) => (
        <Chip
          key={name}
          label={formatFlagLabel(name)}
          isSelected={filters[name]}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
      <ChannelChips filters={filters} onChange={onChange} />
      <StatusChips filters={filters} onChange={onChange} />
    </ScrollView>
  );
}

export function ChannelChips({ filters, onChange }: FilterProps): ReactElement[] {
  const { t } = useTranslation('inbox');

  return zChannel.options.map((channel) => (
    <Chip
      key={channel}
      icon={CHANNEL_BADGES[channel].icon}
      label={t(`channels.${channel}`)}
      isSelected={filters.channels.includes(channel)}
      onPress={() => onChange({ ...filters, channels: toggleValue(filters.channels, channel) })}
    />
  ));
}

export function StatusChips({ filters, onChange }: FilterProps): ReactElement[] {
  const { t } = useTranslation('inbox');

  return zConversationStatus.options.map((status) => (
    <Chip
      key={status}
      label={t(`statuses.${status}`)}
      isSelected={filters.statuses.includes(status)}
      onPress={() => onChange({ ...filters, statuses: toggleValue(filters.statuses, status) })}
    />
  ));
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
