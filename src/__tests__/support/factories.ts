import { v4 as createUuid } from 'uuid';
import type { Conversation, Dealership, Message, Profile, StaffMember } from '../../api/generated';

export { createUuid };

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  return {
    id: createUuid(),
    name: 'Sam Ortiz',
    email: 'sam@lakeside.example',
    role: 'advisor',
    active: true,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildStaffMember({ name: 'Alex Rivera', email: 'alex@lakeside.example', role: 'manager' }),
    dealershipId: createUuid(),
    mobile: '+13125550190',
    ringsForCalls: true,
    notifPrefs: { newConversation: true, customerReply: true, needsAttention: true, aiBooked: true },
    quietStart: null,
    quietEnd: null,
    ...overrides,
  };
}

export function buildDealership(overrides: Partial<Dealership> = {}): Dealership {
  return {
    id: createUuid(),
    version: 1,
    name: 'Lakeside Motors',
    timezone: 'America/Chicago',
    language: 'en',
    dealershipNumber: '+13125550100',
    deskNumber: null,
    businessHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '07:30', close: '18:00' })),
    holidays: [],
    overflowRingSec: 20,
    aiEnabled: true,
    aiGreeting: '',
    aiGreetingTranslations: {},
    aiQuestions: [],
    aiLanguages: ['en', 'es', 'fr'],
    importDateOrder: null,
    slotCapacity: 2,
    serviceTypes: [{ id: createUuid(), name: 'Oil change', durationMin: 45 }],
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: createUuid(),
    version: 1,
    customerId: createUuid(),
    customer: {
      name: 'Marcus Bell',
      phone: '+13125550117',
      isDeleted: false,
      vehicle: null,
      openRepairOrder: null,
      bookedUntil: null,
    },
    channel: 'sms',
    status: 'open',
    assigneeId: null,
    needsAttention: false,
    aiHandled: false,
    phone: '+13125550117',
    email: null,
    subject: null,
    replyKind: 'text',
    isOptedOut: false,
    messageCount: 0,
    lastMessage: null,
    lastActivityAt: new Date().toISOString(),
    unreadBy: [],
    unreadCount: 0,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    version: 1,
    conversationId: createUuid(),
    sequence: 1,
    clientMessageId: null,
    direction: 'in',
    kind: 'text',
    body: 'Any news on the brakes?',
    photoUrls: [],
    attachments: [],
    authorType: 'customer',
    authorId: null,
    authorName: null,
    sendState: 'delivered',
    attempts: 0,
    failureReason: null,
    call: null,
    emailDetails: null,
    systemEntry: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
