import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../../hooks/useAppStores';
import { Button } from '../ui';

/** Returns to the password form, or to the previous screen of a signed-in user. */
export function ReturnButton(): ReactElement {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { session } = useSessionManager();

  return (
    <Button
      variant="plain"
      label={t(session ? 'staySignedIn' : 'backToSignIn')}
      onPress={() => navigation.dispatch(session ? StackActions.pop() : StackActions.popToTop())}
    />
  );
}
