import { alertRoutes } from './alerts.ts';
import { appointmentRoutes } from './appointments.ts';
import { authRoutes } from './auth.ts';
import { callRoutes } from './calls.ts';
import { channelRoutes } from './channels.ts';
import { chatRoutes } from './chat.ts';
import { conversationRoutes } from './conversations.ts';
import { customerRoutes } from './customers.ts';
import { dealershipRoutes } from './dealership.ts';
import type { Route } from './defineRoute.ts';
import { healthRoutes } from './health.ts';
import { inboxRoutes } from './inbox.ts';
import { insightRoutes } from './insights.ts';
import { inviteRoutes } from './invites.ts';
import { linkPageRoutes } from './linkPages.ts';
import { mediaRoutes } from './media.ts';
import { messageRoutes } from './messages.ts';
import { profileRoutes } from './profile.ts';
import { rehearsalRoutes } from './rehearsals.ts';
import { repairOrderRoutes } from './repairOrders.ts';
import { savedReplyRoutes } from './savedReplies.ts';
import { staffRoutes } from './staff.ts';
import { vehicleRoutes } from './vehicles.ts';

/** Matched in order, so `/conversations/counts` precedes `/conversations/:id`. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...inviteRoutes,
  ...linkPageRoutes,
  ...profileRoutes,
  ...alertRoutes,
  ...staffRoutes,
  ...dealershipRoutes,
  ...rehearsalRoutes,
  ...channelRoutes,
  ...savedReplyRoutes,
  ...inboxRoutes,
  ...conversationRoutes,
  ...messageRoutes,
  ...mediaRoutes,
  ...callRoutes,
  ...customerRoutes,
  ...vehicleRoutes,
  ...repairOrderRoutes,
  ...appointmentRoutes,
  ...insightRoutes,
  ...chatRoutes,
];
