import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import createStaticHandler from 'sirv';
import { handlePdfRequest } from './pdf-endpoint';

const PREVIEW_DIRECTORY = join(__dirname, '../../dist/preview');

/** Serves the output of `npm run build:preview`. Port 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<{ server: Server; url: string }> {
    const serveStaticFile = createStaticHandler(PREVIEW_DIRECTORY, { single: true, dev: true });
    const server = createServer((request, response) =>
        handlePdfRequest(request, response, () => serveStaticFile(request, response))
    );
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
