import { startPreviewServer } from './preview-server';

void startPreviewServer(Number(process.env.PORT ?? 4173)).then(({ url }) => console.log(`Tenmark preview: ${url}`));
