import { lookup } from 'node:dns/promises';
import { sample } from 'es-toolkit';
import { createAddressFilter } from '../../utils/addressFilter.ts';
import type { SipSettings } from './sipSettings.ts';

/** The IPv4 addresses of the trunk: those that its host name resolves to, and the configured ranges. */
export class TrunkAddresses {
  private readonly trunkHost: string;
  private readonly isInAllowedRange: (address: string) => boolean;
  private resolvedAddresses: string[] = [];
  private selectedAddress: string | undefined;

  constructor({ trunkHost, allowedAddresses }: SipSettings) {
    this.trunkHost = trunkHost;
    this.isInAllowedRange = createAddressFilter(allowedAddresses);
  }

  /** The address that requests go to. It is stable, because a CANCEL must reach the server of its INVITE. */
  async getSelectedAddress(): Promise<string> {
    this.selectedAddress ??= await this.resolveAddress();
    return this.selectedAddress;
  }

  /** Makes the next request resolve the host name again, after the selected address stopped answering. */
  clearSelection(): void {
    this.selectedAddress = undefined;
  }

  includes(address: string): boolean {
    return this.resolvedAddresses.includes(address) || this.isInAllowedRange(address);
  }

  private async resolveAddress(): Promise<string> {
    const records = await lookup(this.trunkHost, { family: 4, all: true });
    this.resolvedAddresses = records.map((record) => record.address);
    return sample(this.resolvedAddresses);
  }
}
