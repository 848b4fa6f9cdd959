// Menu items that download a day's or a range's files.
import { exportApi, importApi, t, type AnalyticsFilter } from '@vanward/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Printer from 'lucide-react-native/icons/printer';
import Sheet from 'lucide-react-native/icons/sheet';
import { useDownload } from '../../hooks/server/useDownload';

export const daysOf = ({ from, to }: AnalyticsFilter) =>
  from === to ? from : `${from}-to-${to}`;

export function useExportItems() {
  const download = useDownload();
  return {
    tasks: (query: AnalyticsFilter) => ({
      label: t('Export tasks as CSV'),
      icon: Sheet,
      onPress: () =>
        download(
          importApi.exportTasks,
          { query },
          `tasks-${daysOf(query)}.csv`
        ),
    }),
    visits: (query: AnalyticsFilter) => ({
      label: t('Export visits as CSV'),
      icon: MapPinCheck,
      onPress: () =>
        download(exportApi.visits, { query }, `visits-${daysOf(query)}.csv`),
    }),
    figures: (query: AnalyticsFilter) => ({
      label: t('Export daily figures as CSV'),
      icon: ChartColumn,
      onPress: () =>
        download(
          exportApi.analytics,
          { query },
          `analytics-${daysOf(query)}.csv`
        ),
    }),
    runSheets: (query: { date: string; driverId?: string }) => ({
      label: query.driverId ? t('Print the run sheet') : t('Print run sheets'),
      icon: Printer,
      onPress: () =>
        download(
          exportApi.runSheets,
          { query },
          `run-sheets-${query.date}.pdf`
        ),
    }),
  };
}
