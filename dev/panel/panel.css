.dev-layout {
    display: flex;
    flex: 1;
    min-width: 0;
}
.dev-phone {
    display: flex;
    flex: 1;
    min-width: 0;
    overflow: clip;
}
.dev-panel {
    display: none;
}

@media (min-width: 1000px) {
    .dev-layout {
        color-scheme: light dark;
        align-items: center;
        justify-content: center;
        gap: 40px;
        background: light-dark(#d0ccc5, #38383b);
    }
    .dev-phone {
        flex: none;
        width: 390px;
        height: min(844px, 100% - 24px);
        border-radius: 28px;
    }
    .dev-panel {
        display: block;
        width: 400px;
        max-height: calc(100% - 24px);
        padding: 24px;
        overflow-y: auto;
        border-radius: 28px;
        background: light-dark(#fff, #000);
        color: light-dark(#1f1f21, #fff);
        font:
            14px/20px Manrope_400Regular,
            sans-serif;
    }
    .dev-panel h2,
    .dev-panel b {
        font:
            16px/22px Manrope_700Bold,
            sans-serif;
    }
    .dev-panel section {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-top: 16px;
    }
    .dev-panel h3,
    .dev-panel p,
    .dev-panel small {
        width: 100%;
        color: light-dark(#636368, #a1a1a6);
        font-size: 12px;
    }
    .dev-panel label {
        display: flex;
        width: 100%;
        align-items: center;
        justify-content: space-between;
        text-transform: capitalize;
    }
    .dev-panel button,
    .dev-panel select,
    .dev-tile {
        padding: 6px 12px;
        border-radius: 16px;
        background: light-dark(#f4f3f0, #1c1c1e);
        cursor: pointer;
    }
    .dev-panel select {
        width: 140px;
    }
    .dev-tile {
        display: flex;
        flex-direction: column;
        justify-content: space-between;
        width: 168px;
        min-height: 150px;
        padding: 14px;
        border-radius: 24px;
    }
    .dev-tile i {
        width: 24px;
        height: 24px;
        margin-bottom: auto;
        border: 2px solid;
        border-radius: 50%;
    }
}

/* Tailwind's compiled reset gives empty fields a low-contrast grey. */
.dev-phone :placeholder-shown {
    color: var(--muted);
}
