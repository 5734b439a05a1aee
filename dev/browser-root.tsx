import './panel/panel.css';
import { useEffect, useState, type ReactNode } from 'react';
import { App } from '@app/app';
import { applyAddressOptions } from './address-options';
import { DevPanel } from './panel/dev-panel';
import { browserServices } from './stand-ins/browser-services';

const startup = applyAddressOptions(browserServices.storage);

export function BrowserRoot(): ReactNode {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        void startup.finally(() => setIsReady(true));
    }, []);

    return (
        <div className="dev-layout">
            <main className="dev-phone">{isReady && <App services={browserServices} />}</main>
            <DevPanel />
        </div>
    );
}
