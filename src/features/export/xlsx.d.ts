// The ES module build, which the SheetJS README documents, omits the legacy code page tables.
declare module 'xlsx/xlsx.mjs' {
    export * from 'xlsx';
}
