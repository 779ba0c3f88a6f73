import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useSession';
import { useLinkRequest } from '../signIn/useLinkRequest';
import { FieldError, ListCard, ListItem, Section, useToast } from '../ui';

export function ForgottenPasswordSection(): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const { email } = useProfile();
  const showToast = useToast();
  const { requestLink, isSubmitting, errorMessage } = useLinkRequest(() =>
    showToast({ message: t('password.linkSent', { email }) }),
  );

  return (
    <Section title={t('password.forgotten')} footnote={t('password.forgottenFootnote')}>
      <ListCard>
        <ListItem
          icon="email-fast-outline"
          title={t('signIn:link.request')}
          titleColor="primary"
          hasChevron={false}
          isDisabled={isSubmitting}
          onPress={() => requestLink(email)}
        />
      </ListCard>
      <FieldError message={errorMessage} />
    </Section>
  );
}
