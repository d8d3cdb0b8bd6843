// Installs a phone's networking globals, with a stand-in for only the native half of expo/fetch.
import { waitFor } from '@testing-library/react-native';

const nativeRequests = [];

class NativeResponse extends globalThis.expo.SharedObject {
  reply = { status: 0, chunks: [] };

  get status() {
    return this.reply.status;
  }

  get _rawHeaders() {
    return [];
  }

  async text() {
    return Buffer.concat(this.reply.chunks).toString();
  }

  async startStreaming() {
    setImmediate(() => {
      for (const chunk of this.reply.chunks) this.emit('didReceiveResponseData', new Uint8Array(chunk));
      this.emit('didComplete');
    });
    return null;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  start(url, { method, headers }, body) {
    return new Promise((resolve, reject) => {
      this.cancel = () => reject(new Error('The native request was cancelled'));
      nativeRequests.push({
        url,
        method,
        headers: Object.fromEntries(headers),
        body: body && Buffer.from(body).toString(),
        sendResponse: (status, chunks) => {
          this.response.reply = { status, chunks };
          resolve();
        },
        failRequest: () => reject(new Error('The network is unreachable')),
      });
    });
  }
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
const { Request, Response, Headers } = jest.requireActual('whatwg-fetch');
const { AbortController, AbortSignal } = jest.requireActual('abort-controller/dist/abort-controller');
jest.requireActual('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
const { fetch } = jest.requireActual('expo/fetch');
Object.assign(globalThis, { fetch, Request, Response, Headers, AbortController, AbortSignal });

export async function takeNativeRequest() {
  await waitFor(() => expect(nativeRequests).toHaveLength(1));
  return nativeRequests.pop();
}

beforeEach(() => void nativeRequests.splice(0));
