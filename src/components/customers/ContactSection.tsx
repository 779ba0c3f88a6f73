import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Customer } from '../../api/generated';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsOffline } from '../../hooks/useSession';
import { spacing, type Tone } from '../../theme';
import { addEmailBreakPoint } from '../../utils/addEmailBreakPoint';
import { toDayjs } from '../../utils/dates';
import { getLanguageName } from '../../utils/languages';
import { formatCustomerName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import {
  Avatar,
  Icon,
  IconButton,
  IconTile,
  ListCard,
  ListItem,
  Text,
  TextButton,
  useIsLargeText,
  type IconName,
} from '../ui';
import { CustomerFormSheet } from './CustomerFormSheet';
import { EmptySectionCard } from './EmptySectionCard';

export const PANEL_AVATAR_SIZE = 56;
const CONTACT_TILE_SIZE = 34;

export interface CustomerSectionProps {
  customer: Customer;
  /** Reloads `customer` after an edit. */
  onChange: () => Promise<void>;
}

export function ContactSection({ customer, onChange }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation('customers');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isNarrowRow = useIsNarrowRow();
  const [isEditing, setIsEditing] = useState(false);
  const { name, phones, emails, preferredLanguage, createdAt, firstRepairOrderDate } = customer;
  const firstYear = Math.min(toDayjs(createdAt).year(), toDayjs(firstRepairOrderDate ?? createdAt).year());
  const facts = [
    preferredLanguage && getLanguageName(preferredLanguage),
    t('panel.since', { year: firstYear }),
  ];

  return (
    <>
      <View style={styles.header}>
        {!isLargeText && <Avatar name={name} size={PANEL_AVATAR_SIZE} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {formatCustomerName({ name, phone: phones[0], email: emails[0] })}
          </Text>
          {name ? (
            <Text variant="small" color="textMuted">
              {facts.filter(Boolean).join(isNarrowRow ? '\n' : ' · ')}
            </Text>
          ) : (
            <TextButton
              label={t('contact.addName')}
              isDisabled={isOffline}
              onPress={() => setIsEditing(true)}
              style={styles.addName}
            />
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          variant="surface"
          color="primary"
          label={t('contact.edit')}
          isDisabled={isOffline}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {phones.length + emails.length === 0 ? (
        <EmptySectionCard icon="phone-off-outline" message={t('panel.noContacts')} />
      ) : (
        <ListCard dividerInset={spacing.row + CONTACT_TILE_SIZE + spacing.md}>
          {phones.map((phone) => (
            <ContactItem key={phone} text={formatPhoneNumber(phone)} icon="phone-outline" tone="success" />
          ))}
          {emails.map((email) => (
            <ContactItem key={email} text={email} icon="email-outline" tone="info" />
          ))}
        </ListCard>
      )}
      {isEditing && (
        <CustomerFormSheet customer={customer} onSaved={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

/** Copies its text. Dialing from here would show the staff member's own number to the customer. */
function ContactItem({ text, icon, tone }: { text: string; icon: IconName; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isLargeText = useIsLargeText();

  return (
    <ListItem
      leading={!isLargeText && <IconTile icon={icon} tone={tone} size={CONTACT_TILE_SIZE} />}
      title={addEmailBreakPoint(text)}
      truncatesTitle={false}
      aria-label={`${t('copy')} ${text}`}
      trailing={<Icon name="content-copy" size={16} />}
      hasChevron={false}
      onPress={() => copyText(text)}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  addName: { alignSelf: 'flex-start' },
});
