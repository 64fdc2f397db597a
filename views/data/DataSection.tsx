// The data part of Settings: export, restore or import, storage used and "Delete all data".
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Separator } from '../../components/Stack';
import { useDataTransfer } from '../../hooks/useDataTransfer';
import { usePreference } from '../../hooks/usePreference';
import { useStorageDeletion } from '../../hooks/useStorageDeletion';
import { formatDateTime } from '../../utils/formatDate';
import { StorageChart } from './StorageChart';
import { TransferStatus } from './TransferStatus';

export function DataSection(): ReactElement {
  const { state, exportData, shareExport, importData } = useDataTransfer();
  const { isDeleting, confirmDeletion } = useStorageDeletion();
  const [lastExportAt] = usePreference('lastExportAt');
  const isBusy = isDeleting || state?.phase === 'running';
  const transferStatus = state && <TransferStatus state={state} onShare={shareExport} />;
  return (
    <>
      <Section
        title="Backup"
        footer="Tagnook keeps no copy in the cloud, so only an export survives a lost phone. Save it somewhere else."
      >
        <ActionRow
          icon="share-outline"
          label="Export all data"
          description={
            lastExportAt === null ? 'Never exported' : `Last export: ${formatDateTime(lastExportAt)}`
          }
          disabled={isBusy}
          onPress={exportData}
        />
        {state?.operation === 'export' && transferStatus}
        <Separator />
        <ActionRow
          icon="download-outline"
          iconFill="neutral"
          label="Restore or import"
          description="A Tagnook export, or bookmarks from a browser, Pocket, Raindrop or Instapaper"
          disabled={isBusy}
          onPress={importData}
        />
        {state?.operation === 'import' && transferStatus}
      </Section>
      <Section title="Storage">
        <StorageChart />
        <Separator />
        <ActionRow
          icon="trash-outline"
          iconFill="destructive"
          label={isDeleting ? 'Deleting…' : 'Delete all data'}
          disabled={isBusy}
          onPress={confirmDeletion}
        />
      </Section>
    </>
  );
}
