import type { TextRequestBody, TopicRequestBody } from '@flashcard/core/model/wordlist';

/** Passes a form's values to its review screen. Route parameters would put them in a browser's history. */
const submittedRequests: { text?: { title: string; body: TextRequestBody }; topic?: TopicRequestBody } = {};

type Requests = Required<typeof submittedRequests>;

export function setSubmittedRequest<Kind extends keyof Requests>(kind: Kind, request: Requests[Kind]): void {
  submittedRequests[kind] = request;
}

/** Undefined after a reload. */
export function getSubmittedRequest<Kind extends keyof Requests>(kind: Kind) {
  return submittedRequests[kind];
}
