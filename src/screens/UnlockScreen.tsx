import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { SignOutButton } from '../components/account/SignOutButton';
import { LockedCallCard } from '../components/lock/LockedCallCard';
import { PasswordUnlockForm } from '../components/lock/PasswordUnlockForm';
import { useBiometry } from '../components/lock/useBiometry';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { StaffMemberCard } from '../components/staff/StaffMemberCard';
import { Button, useAndroidBackButton } from '../components/ui';
import { useOwnCall, useRingingCall } from '../hooks/useCalls';
import { useIsForeground } from '../hooks/useIsForeground';
import { useSessionStore } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';

function exitApp(): void {
  BackHandler.exitApp();
}

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation('account');
  const profile = useSessionStore('profile', (state) => state.profile);
  const isForeground = useIsForeground();
  const biometry = useBiometry();
  const biometricUnlock = useSubmit(useSessionStore('lock', (state) => state.unlockWithBiometrics));
  const [prefersPassword, setPrefersPassword] = useState(false);
  const ownCall = useOwnCall();
  const call = useRingingCall() ?? ownCall;
  const hasPromptedRef = useRef(false);
  const showsPasswordForm = prefersPassword || !biometry.isAvailable;

  // The back button must not reach the navigator behind this screen.
  useAndroidBackButton(exitApp);

  const startUnlock = useEffectEvent(() => {
    // Some Android prompts background the app, so prompting on every return would never end.
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    Keyboard.dismiss();
    // The system prompt would cover a call's buttons.
    if (!call && !showsPasswordForm) biometricUnlock.submit();
  });
  useEffect(() => {
    if (isForeground) startUnlock();
  }, [isForeground]);

  return (
    <SignInLayout title={t('lock.title')} needsMoreSpace={call !== undefined}>
      {call && <LockedCallCard key={call.id} call={call} isRinging={!ownCall} />}
      {!call && profile && <StaffMemberCard staffMember={profile} />}
      {showsPasswordForm && <PasswordUnlockForm />}
      {biometry.isAvailable && (
        <Button
          variant={showsPasswordForm ? 'secondary' : 'primary'}
          icon={biometry.icon}
          label={biometry.label}
          onPress={biometricUnlock.submit}
        />
      )}
      {!showsPasswordForm && (
        <Button variant="secondary" label={t('lock.usePassword')} onPress={() => setPrefersPassword(true)} />
      )}
      <SignOutButton variant="plain" />
    </SignInLayout>
  );
}
