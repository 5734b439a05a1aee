import * as fc from 'fast-check';
import { getVisibleEntries, suppressErrorLogs } from '@test/database-helpers';
import { CLOCK, formatEntry } from '@test/factories';
import { MemoryStorage } from '@test/memory-storage';
import { completeTask } from '@test/tasks';
import { applyDraft, createCheckInEntry, createDraftForEntry } from '@features/check-in/entry-draft';
import { buildEntries } from '@features/import/preview/build-entries';
import { addEntry, deleteEntry, importEntries, updateEntry } from '@entities/entry/log-slice';
import { openDatabase } from '@entities/persistence/open-database';
import { createId } from '@shared/lib/ids';

// The reference model is an object from entry id to "date time rating note". It shares no date code with the app.

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 150);
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const MS_PER_YEAR = 365 * 86_400_000;

const rating = fc.integer({ min: 1, max: 10 });
const note = fc.constantFrom('plain', 'two\nlines', '"quoted" \\', '散歩 🙂');
const wallClock = fc.record({
    date: fc.constantFrom('2025-03-30', '2025-10-26', '2025-12-31', '2026-01-01', '2026-11-26'),
    time: fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
});
const fault = fc.oneof(
    fc.constant(null),
    fc.record({ mode: fc.constantFrom('before', 'after', 'crash', 'diskFull'), offset: fc.nat(8) })
);
const command = fc.oneof(
    { weight: 6, arbitrary: fc.record({ type: fc.constant('save'), rating, note, fault }) },
    {
        weight: 4,
        arbitrary: fc.record({
            type: fc.constant('edit'),
            index: fc.nat(),
            rating,
            note,
            move: fc.option(wallClock, { freq: 2 }),
            fault,
        }),
    },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('delete'), index: fc.nat(), rating, note, fault }) },
    {
        weight: 2,
        arbitrary: fc.record({ type: fc.constant('import'), rows: fc.array(wallClock), rating, note, fault }),
    },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('erase'), fault }) },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('restart'), readFaultOffset: fc.nat(12) }) },
    {
        weight: 3,
        arbitrary: fc.record({
            type: fc.constant('setClock'),
            shiftMs: fc.integer({ min: -MS_PER_YEAR, max: MS_PER_YEAR }),
            timeZone: fc.constantFrom(...TIME_ZONES),
        }),
    }
);

function convertToModel(entries) {
    return Object.fromEntries(entries.map(entry => [entry.id, formatEntry(entry)]));
}

/** Returns the operation on the app and the model that must result from it. */
function planChange({ database, model, clock }, step) {
    const entries = getVisibleEntries(database);
    const entry = entries[step.index % entries.length];
    const values = `${step.rating} ${step.note}`;

    if (step.type === 'erase') return [() => database.eraseState(), {}];
    if (step.type === 'import') {
        const newRows = step.rows.map(row => ({ ...row, rating: step.rating, note: step.note }));
        const { addedEntries } = completeTask(buildEntries({ newRows, duplicates: [] }, 'skip', clock));
        const added = addedEntries.map(({ id }, index) => [
            id,
            `${newRows[index].date} ${newRows[index].time} ${values}`,
        ]);
        return [() => database.commitAction(importEntries(addedEntries)), { ...model, ...Object.fromEntries(added) }];
    }
    if (step.type === 'delete' && entry) {
        const remaining = Object.entries(model).filter(([id]) => id !== entry.id);
        return [() => database.commitAction(deleteEntry(entry)), Object.fromEntries(remaining)];
    }
    if (step.type === 'edit' && entry) {
        const next = applyDraft(
            entry,
            { ...createDraftForEntry(entry), rating: step.rating, note: step.note, ...step.move },
            clock
        );
        const expectedWallClock = step.move ? `${step.move.date} ${step.move.time}` : model[entry.id].slice(0, 16);
        return [
            () => database.commitAction(updateEntry({ previous: entry, next })),
            { ...model, [entry.id]: `${expectedWallClock} ${values}` },
        ];
    }
    // In an empty log, an edit or a deletion becomes a save.
    const checkIn = createCheckInEntry(createId(), step.rating, step.note, clock);
    const now = new Date(clock.epochMs).toLocaleString('sv', { timeZone: clock.timeZone }).slice(0, 16);
    return [() => database.commitAction(addEntry(checkIn)), { ...model, [checkIn.id]: `${now} ${values}` }];
}

async function restartApp(simulation, readFaultOffset = Infinity) {
    const { storage } = simulation;
    storage.scheduleFault(readFaultOffset, 'before');
    const firstAttempt = await openDatabase(storage);
    storage.clearFaults();
    simulation.database = firstAttempt.recovery ? await openDatabase(storage) : firstAttempt;
    expect(simulation.database.recovery).toBeNull();

    const storedModel = convertToModel(getVisibleEntries(simulation.database));
    expect([simulation.model, ...simulation.unconfirmedModels]).toContainEqual(storedModel);
    Object.assign(simulation, { model: storedModel, unconfirmedModels: [] });
}

async function applyChange(simulation, step) {
    const { storage } = simulation;
    const [runOperation, nextModel] = planChange(simulation, step);
    if (step.fault?.mode === 'diskFull') storage.capacityBytes = storage.countStoredBytes() + step.fault.offset * 150;
    else if (step.fault) storage.scheduleFault(step.fault.offset, step.fault.mode);
    const [{ status }] = await Promise.allSettled([runOperation()]);
    storage.clearFaults();

    // An erase that fails while removing keys has already taken effect.
    const isErased = step.type === 'erase' && getVisibleEntries(simulation.database).length === 0;
    if (status === 'fulfilled' || isErased) simulation.model = nextModel;
    simulation.unconfirmedModels = status === 'fulfilled' ? [] : [...simulation.unconfirmedModels, nextModel];
    if (step.fault?.mode === 'crash') await restartApp(simulation);
}

async function runSequence(steps) {
    const storage = new MemoryStorage();
    const simulation = {
        storage,
        database: await openDatabase(storage),
        clock: CLOCK,
        model: {},
        unconfirmedModels: [],
    };
    for (const step of [...steps, { type: 'restart' }]) {
        if (step.type === 'setClock') {
            simulation.clock = { epochMs: CLOCK.epochMs + step.shiftMs, timeZone: step.timeZone };
        } else if (step.type === 'restart') await restartApp(simulation, step.readFaultOffset);
        else await applyChange(simulation, step);

        const entries = getVisibleEntries(simulation.database);
        expect(convertToModel(entries)).toEqual(simulation.model);
        expect(entries).toHaveLength(Object.keys(simulation.model).length);
    }
}

suppressErrorLogs();

test(
    `no confirmed entry is lost, duplicated or moved in ${RUN_COUNT} random sequences with faults`,
    () =>
        fc.assert(fc.asyncProperty(fc.array(command, { maxLength: 40, size: 'max' }), runSequence), {
            seed: 20261126,
            numRuns: RUN_COUNT,
        }),
    RUN_COUNT * 1000
);
