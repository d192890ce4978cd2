import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves dist/ on a free local port, as any static host with an index.html fallback would. */
export async function serveBuild(folder = 'dist') {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
