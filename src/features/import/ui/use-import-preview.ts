import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLog } from '@entities/entry/log-slice';
import { useToday } from '@shared/dates/today-provider';
import { ignoreError } from '@shared/lib/async';
import { runIncrementalTask, scaleProgress } from '@shared/lib/incremental-task';
import { useServices } from '@shared/services/services-context';
import type { FileService, PickedFile } from '@shared/services/types';
import { assertFileSize, readCsvTable, type CsvTable } from '../file/csv-table';
import { ImportError } from '../file/import-error';
import { detectMapping, type ImportMapping } from '../mapping/import-mapping';
import { buildPreview, type ImportPreview } from '../preview/build-preview';

interface MappedTable {
    readonly table: CsvTable;
    readonly mapping: ImportMapping;
}

export interface LoadedImport extends MappedTable {
    readonly preview: ImportPreview;
    /** True while `preview` still belongs to an earlier mapping. */
    readonly isStale: boolean;
    readonly setMapping: (mapping: ImportMapping) => void;
}

interface ImportPreviewState {
    readonly progress: number;
    readonly error: ImportError | null;
    readonly loaded: LoadedImport | null;
}

const PARSE_PROGRESS_SHARE = 0.3;

async function readAndRemoveFile(files: FileService, file: PickedFile): Promise<Uint8Array> {
    try {
        assertFileSize(file.byteCount);
        return await files.readFile(file);
    } finally {
        await files.removeFile(file).catch(ignoreError);
    }
}

function convertToImportError(error: unknown): ImportError {
    return error instanceof ImportError ? error : new ImportError('unreadable');
}

/** Reads `file` and rebuilds the preview whenever the mapping changes. Unmounting cancels the work. */
export function useImportPreview(file: PickedFile): ImportPreviewState {
    const { files } = useServices();
    const today = useToday();
    // Fixed at mount: only the import itself can change the log while this screen is open.
    const [log] = useState(useSelector(selectLog));
    const [progress, setProgress] = useState(0);
    const [error, setError] = useState<ImportError | null>(null);
    const [input, setInput] = useState<MappedTable | null>(null);
    const [output, setOutput] = useState<{ input: MappedTable; preview: ImportPreview } | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const taskOptions = { signal: controller.signal, onProgress: setProgress };
        readAndRemoveFile(files, file)
            .then(bytes => runIncrementalTask(scaleProgress(readCsvTable(bytes), 0, PARSE_PROGRESS_SHARE), taskOptions))
            .then(table => table && setInput({ table, mapping: detectMapping(table.header) }))
            .catch((cause: unknown) => setError(convertToImportError(cause)));
        return () => controller.abort();
    }, [files, file]);

    useEffect(() => {
        if (input === null) return undefined;
        const controller = new AbortController();
        const task = scaleProgress(buildPreview(input.table, input.mapping, log, today), PARSE_PROGRESS_SHARE, 1);
        runIncrementalTask(task, { signal: controller.signal, onProgress: setProgress })
            .then(preview => preview && setOutput({ input, preview }))
            .catch((cause: unknown) => setError(convertToImportError(cause)));
        return () => controller.abort();
    }, [input, log, today]);

    if (input === null || output === null) return { progress, error, loaded: null };
    const setMapping = (mapping: ImportMapping): void => setInput({ table: input.table, mapping });
    return {
        progress,
        error,
        loaded: { ...input, preview: output.preview, isStale: output.input !== input, setMapping },
    };
}
