import { type DateOrder, parseDate } from '@/domain/collectionCsv/parseDate';
import { formatDate, joinDetails } from '@/domain/formatText';
import type { CollectionImport } from '@/hooks/useCollectionImport';
import { showDialog } from '@/stores/useOverlayStore';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

export async function askDateOrder(preview: CollectionImport, dateText: string): Promise<void> {
  const readings = parseDate(dateText);
  const dateOrder = await showDialog({
    title: `Which date is ${dateText}?`,
    message: 'Your answer applies to every date in this file.',
    choices: DATE_ORDERS.map(value => {
      const timestamp = readings[value];
      return {
        value,
        label: joinDetails(DATE_ORDER_LABELS[value], timestamp && formatDate(timestamp)),
      };
    }),
  });
  if (dateOrder !== null) preview.changeOptions({ dateOrder });
}
