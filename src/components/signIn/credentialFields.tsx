import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui';
import { MIN_PASSWORD_LENGTH } from './credentialValidation';

type Props = ComponentProps<typeof TextField>;

export function EmailField(props: Props): ReactElement {
  return (
    <TextField icon="email-outline" inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField(props: Props): ReactElement {
  return (
    <TextField
      icon="lock-outline"
      isSecure
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const hint = t('passwordRule', { minLength: MIN_PASSWORD_LENGTH });
  return <PasswordField autoComplete="new-password" hint={hint} {...props} />;
}
