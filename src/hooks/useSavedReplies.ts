import type { SavedReply } from '../api/generated';
import { listSavedReplies, SavedRepliesSchema } from '../api/savedReplies';
import type { QueryState } from '../store/queryStore';
import { useServerData } from './useServerData';

export function useSavedReplies(): QueryState<SavedReply[]> {
  return useServerData(listSavedReplies, {
    reloadOn: (event) => event.type === 'savedReplies.updated',
    cache: { key: 'savedReplies', schema: SavedRepliesSchema },
  });
}
