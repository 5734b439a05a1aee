import type { ReactNode } from 'react';
import type { ReminderContent, WidgetFrame } from '@shared/services/types';
import { incomingLinks } from '../stand-ins/lifecycle';
import { reminderTaps } from '../stand-ins/reminders';

/** The app republishes at midnight while it runs, so the first frame is the current one. */
export function WidgetPreview({ frames: [frame] }: { frames: readonly WidgetFrame[] }): ReactNode {
    if (!frame) return null;
    return (
        <div className="dev-tile" data-testid="widget-preview" dir="auto" onClick={() => incomingLinks.emitEvent()}>
            <i
                style={{
                    borderColor: frame.indicatorColor,
                    background: frame.isCheckedIn ? frame.indicatorColor : 'none',
                }}
            />
            <b>{frame.statusLabel}</b>
            <small>{frame.dateLabel}</small>
        </div>
    );
}

export function ReminderPreview({
    timesMs,
    content,
}: {
    timesMs: readonly number[];
    content: ReminderContent | null;
}): ReactNode {
    if (content === null) return null;
    return (
        <div className="dev-tile" data-testid="reminder-preview" onClick={() => reminderTaps.emitEvent()}>
            <b>{content.title}</b>
            <span dir="auto">{content.body}</span>
            <small>
                Next of {timesMs.length}:{' '}
                {new Date(timesMs[0]).toLocaleString('sv', { dateStyle: 'short', timeStyle: 'short' })}
            </small>
        </div>
    );
}
