import { getDocumentProxy } from 'unpdf';

/** The size in points and the selectable text of each page. */
export async function readPdfPages(bytes) {
    const document = await getDocumentProxy(new Uint8Array(bytes));
    const pages = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
        const page = await document.getPage(pageNumber);
        const { items } = await page.getTextContent();
        const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
        pages.push({ width: page.view[2], items, text: text.normalize('NFKC').replace(/\s+/g, ' ') });
    }
    return pages;
}

export async function readPdfText(bytes) {
    return (await readPdfPages(bytes)).map(page => page.text).join(' ');
}
