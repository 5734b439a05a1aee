import { clear, keys, update } from 'idb-keyval';
import { useSyncExternalStore, type ReactNode } from 'react';
import { isChunkKey } from '@entities/persistence/stored-format';
import { devStateChanges, getDevState, OUTCOME_NAMES, OUTCOME_OPTIONS, updateDevState } from '../dev-state';
import { simulateBackground } from '../stand-ins/lifecycle';
import { setStoreOwnership } from '../stand-ins/purchase';
import { ReminderPreview, WidgetPreview } from './device-previews';

const SAMPLE_SIZES = [0, 40, 500, 50_000];

async function replaceLog(entryCount: number): Promise<void> {
    await clear();
    location.assign(entryCount > 0 ? `/?sample=${entryCount}` : '/');
}

async function corruptOneChunk(): Promise<void> {
    const chunkKey = (await keys<string>()).find(isChunkKey);
    if (chunkKey === undefined) return;
    await update<string>(chunkKey, (chunk = '') => chunk.slice(0, -10));
    location.reload();
}

export function DevPanel(): ReactNode {
    const state = useSyncExternalStore(devStateChanges.addListener, getDevState);
    return (
        <aside className="dev-panel" aria-label="Dev panel">
            <h2>Dev panel</h2>
            <section>
                <h3>Sample log (overwrites storage)</h3>
                {SAMPLE_SIZES.map(entryCount => (
                    <button key={entryCount} onClick={() => replaceLog(entryCount)}>
                        {entryCount > 0 ? `Load ${entryCount.toLocaleString('en')}` : 'Fresh install'}
                    </button>
                ))}
            </section>
            <section>
                <h3>Outcomes</h3>
                {OUTCOME_NAMES.map(name => (
                    <label key={name}>
                        {name}
                        <select
                            data-testid={`outcome-${name}`}
                            value={state[name]}
                            onChange={event => updateDevState({ [name]: event.target.value })}
                        >
                            {OUTCOME_OPTIONS[name].map(option => (
                                <option key={option}>{option}</option>
                            ))}
                        </select>
                    </label>
                ))}
            </section>
            <section>
                <h3>Events</h3>
                <button onClick={simulateBackground}>Send to background</button>
                <button onClick={() => setStoreOwnership(true)}>Approve payment</button>
                <button onClick={() => setStoreOwnership(false)}>Refund payment</button>
                <button onClick={corruptOneChunk}>Corrupt storage</button>
            </section>
            <section>
                <h3>Home screen</h3>
                <WidgetPreview frames={state.widgetFrames} />
                <ReminderPreview timesMs={state.reminderTimesMs} content={state.reminderContent} />
                <p data-testid="screen-protection">App switcher: {state.isScreenProtected ? 'protected' : 'visible'}</p>
            </section>
        </aside>
    );
}
