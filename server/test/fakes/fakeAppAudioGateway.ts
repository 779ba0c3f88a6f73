import type { AppAudioConnection, AppAudioGateway } from '../../src/telephony/appAudioGateway.ts';
import { FakeCallLeg } from './fakeTelephonyGateway.ts';

/** Accepts any offer and opens no socket. */
export class FakeAppAudioGateway implements AppAudioGateway {
  /** One leg per accepted offer, oldest first. */
  readonly legs: FakeCallLeg[] = [];
  /** When false, a leg stays unconnected until the test answers or ends it. */
  connectsImmediately = true;

  async acceptOffer(): Promise<AppAudioConnection> {
    const leg = new FakeCallLeg('audio');
    this.legs.push(leg);
    if (this.connectsImmediately) await leg.answer();
    return { leg, sdpAnswer: 'v=0\r\n' };
  }
}
