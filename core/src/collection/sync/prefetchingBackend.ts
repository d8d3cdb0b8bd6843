import { dequal } from 'dequal/lite';
import type { PullRequest, PullResponse, SyncBackend } from '../../sync/protocol';

/**
 * Requests the next page while the caller stores the current one. Use the result for one sync run only,
 * because a page fetched before a failure would be out of date in the next run.
 */
export function createPrefetchingBackend(backend: SyncBackend): SyncBackend {
  let prefetched: { request: PullRequest; page: Promise<PullResponse> } | undefined;
  return {
    push: (request, signal) => backend.push(request, signal),
    async pull(request, signal) {
      const prefetchedPage = dequal(prefetched?.request, request) ? prefetched?.page : undefined;
      prefetched = undefined;
      const page = await (prefetchedPage ?? backend.pull(request, signal));
      if (page.remaining > 0) {
        const nextRequest = { ...page.next, limit: request.limit };
        prefetched = { request: nextRequest, page: backend.pull(nextRequest, signal) };
        // The run can end before it awaits this page.
        prefetched.page.catch(() => undefined);
      }
      return page;
    },
  };
}
