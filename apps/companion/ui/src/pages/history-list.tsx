import { Smartphone } from 'lucide-react';

import type { HistoryEntry } from '../../../src/companion-state';
import { IconTile } from '../components/icon-tile';
import { Row } from '../components/row';
import { formatDayHeading, formatTimeRange } from '../time-format';
import { useCurrentTime } from '../use-current-time';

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

export function HistoryList({ entries }: { entries: HistoryEntry[] }) {
  const nowEpochMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const days = [...groupByDayHeading(entries, nowEpochMs)];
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
