import type { Agent } from '../agent/agent.ts';
import type { ChatPoller } from '../realtime/chatPoller.ts';
import type { ServiceContext } from '../services/context.ts';
import type { SpeechEngines } from '../speech/speechEngines.ts';
import type { CallCoordinator } from '../telephony/callCoordinator.ts';

/** What a route handler can reach: the services, and the parts of this process that are built on them. */
export interface RouteContext extends ServiceContext {
  agent: Agent;
  calls: CallCoordinator;
  chatPoller: ChatPoller;
  speech: SpeechEngines;
}
