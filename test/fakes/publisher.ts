/** Receives the app's uploads and answers its approval requests, in front of the fake `server`. */
export function createFakePublisher(server, scanFileStore) {
  const publisher = {
    /** The manifest and page files of each upload that arrived, repeats included. */
    uploads: [],
    approvalsByScanId: new Map(),
    /** If set, the next upload arrives but its answer is lost. */
    dropsNextResponse: false,
    /** If set, every upload is refused with this status and error code. */
    refusal: null,
    decideScan(state) {
      const { bookId, revision } = publisher.uploads.at(-1).manifest;
      publisher.approvalsByScanId.set(bookId, { state, revision, ttsApproved: state === 'approved' });
    },
    fileUploader: { uploadFile },
  };

  async function uploadFile({ url, fileUri, contentType }) {
    server.requestPaths.push(new URL(url).pathname);
    if (server.mode !== 'online') throw new Error('the network is unreachable');
    const { refusal } = publisher;
    if (refusal) return { status: refusal.status, body: JSON.stringify({ code: refusal.code }) };
    const body = Buffer.from(scanFileStore.files.get(fileUri.split('/').at(-1)));
    const [manifest, ...pages] = splitMultipartBody(body, contentType.split('boundary=')[1]);
    publisher.uploads.push({ manifest: JSON.parse(manifest.toString()), pages });
    publisher.decideScan('pending');
    if (publisher.dropsNextResponse) {
      publisher.dropsNextResponse = false;
      throw new Error('the connection was lost');
    }
    const approval = publisher.approvalsByScanId.get(publisher.uploads.at(-1).manifest.bookId);
    return { status: 200, body: JSON.stringify(approval) };
  }

  const answerRequest = server.api.defaults.adapter;
  server.api.defaults.adapter = async (config) => {
    const approval = publisher.approvalsByScanId.get(/^\/books\/(.*)\/approval$/.exec(config.url)?.[1]);
    if (!approval || server.mode !== 'online') return answerRequest(config);
    server.requestPaths.push(config.url);
    return { status: 200, headers: {}, config, data: JSON.stringify(approval) };
  };
  return publisher;
}

function splitMultipartBody(body, boundary) {
  const parts = body.toString('latin1').split(`--${boundary}`).slice(1, -1);
  return parts.map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1'));
}
