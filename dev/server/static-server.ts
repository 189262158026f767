import { createReadStream, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { extname, join } from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

/** Serves the files of `directory`, and its index.html for every other path (a deep link). */
export function createStaticServer(directory: string): Server {
  return createServer((request, response) => {
    // URL parsing resolves dot segments, so the path stays inside `directory`.
    const requestedPath = join(directory, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const path = isFile ? requestedPath : join(directory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[extname(path)] ?? 'application/octet-stream');
    // Built files have a content hash in their name.
    if (isFile) response.setHeader('Cache-Control', 'max-age=3600, immutable');
    createReadStream(path).pipe(response);
  });
}
