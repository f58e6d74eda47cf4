import { format } from 'date-fns';
import Papa from 'papaparse';

import { STATUS_LABELS } from './buildStates';
import type { CollectionEntry } from './parseCollectionRows';
import { NEEDS_TEXT_MARKER } from './textCells';

const HEADER = ['Name', 'Grade', 'Scale', 'Status', 'Notes', 'Start date', 'Completion date'];
/** Local time with its offset: the day is the builder's own, and the instant imports exactly. */
const TIMESTAMP_FORMAT = "yyyy-MM-dd'T'HH:mm:ss.SSSxxx";

function formatTimestamp(timestamp: string | null): string | null {
  return timestamp && format(timestamp, TIMESTAMP_FORMAT);
}

export function formatCollectionCsv(entries: readonly CollectionEntry[]): string {
  const rows = entries.map(entry => [
    entry.name,
    entry.grade,
    entry.scale,
    entry.state && STATUS_LABELS[entry.state],
    entry.notes,
    formatTimestamp(entry.startedAt),
    formatTimestamp(entry.completedAt),
  ]);
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: NEEDS_TEXT_MARKER })
  );
}
