import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffMember } from '../../api/generated';
import { sizes, spacing } from '../../theme';
import { addEmailBreakPoint } from '../../utils/addEmailBreakPoint';
import { Avatar, Card, Icon, PressableScale, Tag, Text } from '../ui';

interface Props {
  staffMember: StaffMember;
  /** Makes the card a button. */
  onOpenProfile?: () => void;
}

export function StaffMemberCard({ staffMember: { name, email, role }, onOpenProfile }: Props): ReactElement {
  const { t } = useTranslation('account');
  const roleName = t(`roles.${role}.name`);

  // The button is a summary; the profile that it opens shows the texts in full.
  const lineLimits = onOpenProfile && { name: 2, email: 1 };

  const card = (
    <Card accessible={!onOpenProfile} style={styles.card}>
      <Avatar name={name} size={sizes.control} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={lineLimits?.name}>
            {name}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={lineLimits?.email}>
            {addEmailBreakPoint(email)}
          </Text>
        </View>
        <Tag label={roleName} tone={role === 'manager' ? 'primary' : 'neutral'} />
      </View>
      {onOpenProfile && <Icon name="chevron-right" size={20} />}
    </Card>
  );

  if (!onOpenProfile) return card;
  return (
    <PressableScale aria-label={[t('profile.title'), name, roleName].join(', ')} onPress={onOpenProfile}>
      {card}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  // The tag wraps below the texts when both do not fit on one line.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
});
