import type { Queryable } from '../db/database.ts';
import type { ServerEvent } from '../schemas/events.ts';
import { loadAlerts } from '../services/alerts/loadAlerts.ts';
import { loadAppointments } from '../services/appointments/loadAppointments.ts';
import { loadCalls } from '../services/calls/loadCalls.ts';
import type { Actor, ServiceContext } from '../services/context.ts';
import { loadConversations, personalizeConversation } from '../services/conversations/loadConversations.ts';
import { getDealership } from '../services/dealerships/getDealership.ts';
import type { LoggedEvent } from '../services/events/eventLog.ts';
import { loadMessages } from '../services/messages/loadMessages.ts';
import { listStaffMembers } from '../services/staff/staffMembers.ts';
import { indexById } from '../utils/collections.ts';

type ResourceLoader<Resource> = (db: Queryable, dealershipId: string, ids: string[]) => Promise<Resource[]>;

/** Returns undefined when the event's resource no longer exists or is not meant for `recipient`. */
type EventSerializer = (event: LoggedEvent, recipient: Actor) => ServerEvent | undefined;

/** Loads the resources of a batch of events once, for all the sockets that will receive them. */
export async function loadEventPayloads(
  context: ServiceContext,
  dealershipId: string,
  events: LoggedEvent[],
): Promise<EventSerializer> {
  const { db } = context;

  async function loadResources<Resource extends { id: string }>(
    resourceName: string,
    load: ResourceLoader<Resource>,
  ): Promise<Map<string, Resource>> {
    const ids = events
      .filter(({ type }) => type.startsWith(`${resourceName}.`))
      .map((event) => event.resourceId);
    return indexById(ids.length > 0 ? await load(db, dealershipId, [...new Set(ids)]) : []);
  }

  const [conversations, messages, calls, appointments, staffMembers, dealerships, alerts] = await Promise.all(
    [
      loadResources('conversation', loadConversations),
      loadResources('message', loadMessages),
      loadResources('call', loadCalls),
      loadResources('appointment', loadAppointments),
      loadResources('staff', listStaffMembers),
      loadResources('dealership', async () => [await getDealership(db, dealershipId)]),
      loadResources('alert', (_db, _dealershipId, ids) => loadAlerts(context, dealershipId, ids)),
    ],
  );

  return ({ sequence: id, type, resourceId }, recipient) => {
    switch (type) {
      case 'conversation.created':
      case 'conversation.updated': {
        const conversation = conversations.get(resourceId);
        return (
          conversation && { id, type, conversation: personalizeConversation(conversation, recipient.userId) }
        );
      }
      case 'message.created':
      case 'message.updated': {
        const message = messages.get(resourceId);
        return message && { id, type, message };
      }
      case 'call.updated': {
        const call = calls.get(resourceId);
        return call && { id, type, call };
      }
      case 'appointment.created':
      case 'appointment.updated': {
        const appointment = appointments.get(resourceId);
        return appointment && { id, type, appointment };
      }
      case 'staff.updated': {
        const staffMember = staffMembers.get(resourceId);
        return staffMember && { id, type, staffMember };
      }
      case 'dealership.updated': {
        const dealership = dealerships.get(resourceId);
        return dealership && { id, type, dealership };
      }
      case 'alert.created': {
        const alert = alerts.get(resourceId)?.personalize(recipient.sessionId);
        return alert && { id, type, alert };
      }
      case 'customer.updated':
      case 'customer.deleted':
        return { id, type, customerId: resourceId };
      case 'savedReplies.updated':
        return { id, type };
    }
  };
}
