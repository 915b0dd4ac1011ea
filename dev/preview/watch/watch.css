.watch-case { position: relative; align-self: center; margin: 4px 0 8px; padding: 6px; border-radius: 56px; background: #475569; }
.watch-case::after { content: ''; position: absolute; top: 62px; right: -7px; width: 8px; height: 40px; border-radius: 0 4px 4px 0; background: inherit; }
.watch-screen { display: flex; flex-direction: column; gap: 8px; width: 224px; height: 270px; padding: 24px 16px 16px; border-radius: 50px; background: #000; color: #fff; font: 15px/1.2 'Barlow-Bold'; }
.watch-screen small { color: #a3b1c6; font: 13px 'Barlow-SemiBold'; }
.watch-screen .good { color: #10b981; }
.watch-screen .warning { color: #f59e0b; }
.watch-screen .heart { color: #f87171; font-size: 16px; }
.watch-row { display: flex; align-items: baseline; justify-content: space-between; }
.watch-sensors { margin-top: 2px; }
.watch-note { color: #a3b1c6; font: 13px/1.25 'Barlow-SemiBold'; text-align: center; }
.watch-message { margin: auto; font-size: 17px; text-align: center; }
.watch-sports { display: flex; padding: 3px; border-radius: 14px; background: #334155; }
.watch-sports button { flex: 1; height: 40px; border-radius: 11px; }
.watch-sports [aria-pressed='true'] { background: #10b981; color: #0f172a; }
.watch-timer { color: #fde047; font: 54px/1 'BarlowCondensed-Bold'; font-variant-numeric: tabular-nums; }
.watch-timer.paused { color: #a3b1c6; }
.watch-figure { font: 30px/1.25 'BarlowCondensed-Bold'; font-variant-numeric: tabular-nums; white-space: nowrap; }
.watch-figure.large { font-size: 36px; }
.watch-figure.small { font-size: 25px; line-height: 1.1; }
.watch-totals { display: flex; align-items: center; gap: 12px; margin-bottom: 4px; }
.watch-totals svg { flex: none; width: 84px; }
.watch-totals circle { fill: none; stroke: #334155; stroke-width: 11; }
.watch-totals .arc { stroke: #10b981; stroke-linecap: round; rotate: -90deg; transform-origin: center; }
.watch-totals text { fill: #fff; font: 42px 'BarlowCondensed-Bold'; text-anchor: middle; }
.watch-actions { display: flex; gap: 8px; margin-top: auto; }
.watch-actions button { flex: 1; height: 46px; border-radius: 23px; background: #10b981; color: #0f172a; font-size: 16px; }
.watch-actions .neutral { background: #334155; color: #fff; }
.watch-actions .destructive { background: #f87171; }
.watch-actions button:disabled { background: #334155; color: #94a3b8; opacity: 1; }
