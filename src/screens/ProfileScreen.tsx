import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppearanceItem, LanguageItem } from '../components/account/preferenceItems';
import { ProfileFormSchema } from '../components/account/profileFormSchema';
import { SignOutButton } from '../components/account/SignOutButton';
import { AppLockItem } from '../components/lock/AppLockItem';
import { EditorLayout } from '../components/settings/EditorLayout';
import { LENGTH_MESSAGES } from '../components/settings/formValidation';
import { StaffMemberCard } from '../components/staff/StaffMemberCard';
import {
  FormField,
  ListCard,
  ListItem,
  PhoneField,
  Section,
  useToast,
  useUnsavedChangesGuard,
} from '../components/ui';
import { useProfile, useSessionStore } from '../hooks/useSession';
import { setServerFieldErrors, useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';
import { formatPhoneNumber } from '../utils/phoneNumbers';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const profile = useProfile();
  const updateProfile = useSessionStore('profile', (state) => state.updateProfile);
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(ProfileFormSchema, LENGTH_MESSAGES),
    defaultValues: { name: profile.name, mobile: formatPhoneNumber(profile.mobile ?? '') },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const { submit, isSubmitting, errorMessage } = useSubmit(
    form.handleSubmit(async (changes) => {
      await updateProfile(changes);
      showToast({ message: t('common:saved') });
      leaveScreen();
    }),
    (error) => setServerFieldErrors(error, form.setError),
  );

  return (
    <EditorLayout
      title={t('profile.title')}
      isDirty={form.formState.isDirty}
      isSaving={isSubmitting}
      errorMessage={errorMessage}
      onSave={submit}
    >
      <StaffMemberCard staffMember={profile} />
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormField
        as={PhoneField}
        control={form.control}
        name="mobile"
        label={t('profile.mobile')}
        icon="cellphone"
        hint={t('profile.mobileHint')}
      />
      <Section title={t('profile.security')}>
        <ListCard>
          <ListItem
            icon="key-outline"
            tone="warning"
            title={t('password.title')}
            onPress={() => navigation.navigate('Password')}
          />
          <AppLockItem />
        </ListCard>
      </Section>
      <Section title={t('profile.preferences')}>
        <ListCard>
          <AppearanceItem />
          <LanguageItem />
        </ListCard>
      </Section>
      <SignOutButton variant="dangerSecondary" />
    </EditorLayout>
  );
}
