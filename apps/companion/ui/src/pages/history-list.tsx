import { Smartphone } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';

import type { HistoryEntry } from '../../../src/companion-state';
import { IconTile } from '../components/icon-tile';
import { Row } from '../components/row';
import { formatDayHeading, formatTimeRange } from '../time-format';
import { useCurrentTime } from '../use-current-time';

const BATCH_ENTRY_COUNT = 40;
const REFRESH_INTERVAL_MS = 60_000;

function groupByDayHeading(
  entries: HistoryEntry[],
  nowEpochMs: number,
): Map<string, HistoryEntry[]> {
  const entriesByHeading = new Map<string, HistoryEntry[]>();
  for (const entry of entries) {
    const heading = formatDayHeading(Date.parse(entry.startedAt), nowEpochMs);
    const dayEntries = entriesByHeading.get(heading) ?? [];
    dayEntries.push(entry);
    entriesByHeading.set(heading, dayEntries);
  }
  return entriesByHeading;
}

/** Renders one batch of `entries`, and another each time the end of the list scrolls into view. */
export function HistoryList({ entries }: { entries: HistoryEntry[] }) {
  const nowEpochMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const [visibleCount, setVisibleCount] = useState(BATCH_ENTRY_COUNT);
  const placeholderRef = useRef<HTMLDivElement>(null);
  const hasHiddenEntries = visibleCount < entries.length;

  useEffect(() => {
    const observer = new IntersectionObserver(([placeholder]) => {
      if (placeholder?.isIntersecting) setVisibleCount(visibleCount + BATCH_ENTRY_COUNT);
    });
    if (placeholderRef.current) observer.observe(placeholderRef.current);
    return () => observer.disconnect();
  }, [visibleCount, hasHiddenEntries]);

  const days = [...groupByDayHeading(entries.slice(0, visibleCount), nowEpochMs)];
  return (
    <>
      {days.map(([heading, dayEntries]) => (
        <section key={heading} aria-label={heading}>
          <h2 className="section-heading">{heading}</h2>
          <ul className="card">
            {dayEntries.map((entry, index) => (
              <HistoryRow key={index} entry={entry} />
            ))}
          </ul>
        </section>
      ))}
      {hasHiddenEntries && <div ref={placeholderRef} className="history-placeholder skeleton" />}
    </>
  );
}

function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { deviceName, appNames, startedAt, endedAt } = entry;
  return (
    <Row
      leading={<IconTile icon={Smartphone} tone={endedAt === null ? 'success' : 'neutral'} />}
      title={<bdi>{deviceName}</bdi>}
      detail={appNames.join(', ')}
    >
      <span className="row-value">
        {formatTimeRange(Date.parse(startedAt), endedAt === null ? null : Date.parse(endedAt))}
      </span>
    </Row>
  );
}
