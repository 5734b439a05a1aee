import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { printHtmlToPdf, runWithChromium } from './chromium';
import { PDF_ENDPOINT_PATH } from './pdf-endpoint-path';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const MAX_BODY_BYTES = 64 * 1024 * 1024;

/** Host and Origin are checked too, because any web page can make the local browser send a request. */
function isLocalRequest({ socket, headers: { host = '', origin } }: IncomingMessage): boolean {
    const isSameOrigin = origin === undefined || origin === `http://${host}`;
    return LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') && LOOPBACK_HOST.test(host) && isSameOrigin;
}

async function respondWithPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const html = await readText(request);
    const pdf = await runWithChromium(browser => printHtmlToPdf(browser, html));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

/** Middleware that stands in for expo-print: it responds to posted HTML with a PDF. */
export function handlePdfRequest(request: IncomingMessage, response: ServerResponse, next: () => void): void {
    const isBodySizeValid = Number(request.headers['content-length']) <= MAX_BODY_BYTES;
    if (request.url !== PDF_ENDPOINT_PATH || request.method !== 'POST') {
        next();
    } else if (!isLocalRequest(request)) {
        response.writeHead(403).end('Only same-origin requests from a loopback address are accepted');
    } else if (!isBodySizeValid) {
        response.writeHead(413).end(`Content-Length must be set and at most ${MAX_BODY_BYTES}`);
    } else {
        respondWithPdf(request, response).catch((error: unknown) => {
            console.error(error);
            response.writeHead(500).end(String(error));
        });
    }
}
