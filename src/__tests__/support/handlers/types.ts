import type {
  Conversation,
  Dealership,
  ErrorResponse,
  Message,
  Profile,
  SavedReply,
  StaffMember,
} from '../../../api/generated';

export interface FakeRecords {
  profile: Profile;
  dealership: Dealership;
  /** The colleagues of `profile`. */
  staffMembers: StaffMember[];
  conversations: Conversation[];
  messages: Message[];
  savedReplies: SavedReply[];
}

export interface FakeRequest {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
}

/** Returns the response body, or throws a FakeApiError. */
export type Handler = (request: FakeRequest, records: FakeRecords) => unknown;

/** Keyed by route, such as "GET /conversations/:id". */
export type Handlers = Record<string, Handler>;

export class FakeApiError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, code: string, message = code, details: ErrorResponse['error']['details'] = {}) {
    super(message);
    this.status = status;
    this.body = { error: { code, message, requestId: 'request-id', details } };
  }
}

export function findRecord<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new FakeApiError(404, 'not_found');
  return item;
}
