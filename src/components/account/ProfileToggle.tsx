import { useState, type ComponentProps, type ReactElement } from 'react';
import type { ProfileChanges } from '../../api/generated';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSessionStore } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { ToggleItem } from '../ui';

interface Props extends Omit<ComponentProps<typeof ToggleItem>, 'onChange'> {
  getChanges: (isOn: boolean) => ProfileChanges;
}

/** A switch that saves to the profile. It moves at once, and moves back if the save fails. */
export function ProfileToggle({ isOn, getChanges, ...itemProps }: Props): ReactElement {
  const updateProfile = useSessionStore('profile', (state) => state.updateProfile);
  const [requestedValue, setRequestedValue] = useState(isOn);

  const { submit, isSubmitting } = useSubmit((newValue: boolean) => {
    setRequestedValue(newValue);
    return updateProfile(getChanges(newValue));
  }, useErrorToast());

  return <ToggleItem {...itemProps} isOn={isSubmitting ? requestedValue : isOn} onChange={submit} />;
}
