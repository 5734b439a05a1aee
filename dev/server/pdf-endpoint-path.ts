export const PDF_ENDPOINT_PATH = '/dev/pdf';
