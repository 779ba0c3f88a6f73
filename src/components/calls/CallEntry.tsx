import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Call } from '../../api/generated';
import { useSession } from '../../hooks/useSession';
import { isLiveAiCall } from '../../store/callStore';
import { spacing } from '../../theme';
import { Button, Card, Divider, IconTile, LiveIndicator, Tag, Text } from '../ui';
import { CallAppointmentLink } from './CallAppointmentLink';
import { CallTranscript } from './CallTranscript';
import { describeCall } from './describeCall';

interface Props {
  call: Call;
}

/** A call of any kind in the conversation timeline. */
export function CallEntry({ call }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { userId, stores } = useSession();
  const { icon, tone, title, details, tag, takeoverNote } = describeCall(call, userId);

  function openLiveCall(): void {
    stores.calls.getState().upsertCall(call);
    navigation.navigate('LiveCall', { callId: call.id });
  }

  return (
    <Card isPadded={false} role="article" aria-label={title}>
      <View style={styles.body}>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text variant="headline">{title}</Text>
              <Text variant="footnote" color="textMuted">
                {details}
              </Text>
            </View>
            {call.status === 'ended' ? tag && <Tag {...tag} /> : <LiveIndicator label={t('live.label')} />}
          </View>
        </View>
        {!!takeoverNote && (
          <Text variant="small" color="textMuted">
            {takeoverNote}
          </Text>
        )}
        {!!call.summary && (
          <Text selectable style={styles.summary}>
            {call.summary}
          </Text>
        )}
        {call.appointments.map((appointment) => (
          <CallAppointmentLink key={appointment.id} appointment={appointment} />
        ))}
        {isLiveAiCall(call) && (
          <Button variant="secondary" icon="waveform" label={t('entry.viewLive')} onPress={openLiveCall} />
        )}
      </View>
      {!isLiveAiCall(call) && call.turns.length > 0 && (
        <>
          <Divider />
          <CallTranscript call={call} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: spacing.row, paddingVertical: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titles: { flexShrink: 1 },
  summary: { fontSize: 15, lineHeight: 21 },
});
