import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { zSetupProgress } from '../../api/generated/zod.gen';
import { getSetupProgress } from '../../api/setup';
import { useServerData } from '../../hooks/useServerData';
import { useIsManager, useSession, useSessionStore } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button, Card, Divider, EnterTransition, Icon, ListItem, ProgressBar, Text, useToast } from '../ui';

const MARK_SIZE = 22;

/** A manager's first steps, shown in an empty inbox until they dismiss it. */
export function SetupChecklist(): ReactElement | null {
  const isManager = useIsManager();
  const isDismissed = useSessionStore('setup', (state) => state.isChecklistDismissed);
  return isManager && !isDismissed ? <ChecklistCard /> : null;
}

function ChecklistCard(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const setupStore = useSession().stores.setup;
  const { hasSavedHours, hasSavedServices, hasRehearsed } = useSessionStore('setup', (state) => state);
  const { data: progress, reload } = useServerData(getSetupProgress, {
    reloadOn: ({ type }) => type === 'dealership.updated' || type === 'staff.updated',
    cache: { key: 'setupProgress', schema: zSetupProgress },
  });

  // No event announces an invite.
  useFocusEffect(useCallback(() => void reload(), [reload]));

  if (!progress) return null;

  const areHoursSet = progress.hasEditedHours || hasSavedHours;
  const areServicesSet = progress.hasEditedServices || hasSavedServices;
  const steps = [
    {
      label: t('setup.hours'),
      isDone: areHoursSet,
      onPress: () => navigation.navigate('BusinessHours', { isSetupStep: !areHoursSet }),
    },
    {
      label: t('setup.services'),
      isDone: areServicesSet,
      onPress: () => navigation.navigate('Services', { isSetupStep: !areServicesSet }),
    },
    { label: t('setup.rehearsal'), isDone: hasRehearsed, onPress: () => navigation.navigate('Rehearsal') },
    { label: t('setup.team'), isDone: progress.hasInvitedStaff, onPress: () => navigation.navigate('Staff') },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  const title = t(doneCount === steps.length ? 'setup.completeTitle' : 'setup.title');

  function dismissChecklist(): void {
    setupStore.setState({ isChecklistDismissed: true });
    showToast({
      message: t('setup.dismissed'),
      action: {
        label: t('common:undo'),
        onPress: () => setupStore.setState({ isChecklistDismissed: false }),
      },
    });
  }

  return (
    <EnterTransition style={styles.checklist}>
      <Card isPadded={false}>
        <View style={styles.header}>
          <Text role="heading" variant="headline" style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {t('setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </View>
        <ProgressBar label={title} progress={doneCount / steps.length} style={styles.progress} />
        {steps.map(({ label, isDone, onPress }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider inset={spacing.row + MARK_SIZE + spacing.md} />}
            <ListItem
              title={label}
              aria-label={isDone ? t('setup.stepDone', { label }) : label}
              leading={
                <Icon
                  name={isDone ? 'check-circle' : 'circle-outline'}
                  size={MARK_SIZE}
                  color={isDone ? 'success' : 'textMuted'}
                />
              }
              hasChevron={!isDone}
              onPress={onPress}
            />
          </Fragment>
        ))}
      </Card>
      <Button variant="plain" size="small" label={t('setup.dismiss')} onPress={dismissChecklist} />
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  checklist: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.row,
    paddingBottom: 0,
  },
  title: { flex: 1 },
  progress: { marginHorizontal: spacing.row, marginTop: 10, marginBottom: 6 },
});
