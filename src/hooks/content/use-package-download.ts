import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName, PictureName } from '@/design-system';
import type { DownloadStatus } from '@/services/content/content-downloader';
import { type ContentPackage, sumByteCounts } from '@/services/content/content-package';

import { useContentDownloader } from './use-content-packages';
import { useSyncStatus } from '../records/use-sync-status';
import { useNotice } from '../voice/use-notice';

export type DownloadState = DownloadStatus['state'] | 'available' | 'offline';

const SYMBOLS: Record<DownloadState, { icon: IconName; picture: PictureName }> = {
  available: { icon: 'download', picture: 'download' },
  queued: { icon: 'pending', picture: 'download' },
  downloading: { icon: 'download', picture: 'download' },
  interrupted: { icon: 'retry', picture: 'warning' },
  offline: { icon: 'offline', picture: 'offline' },
  storageFull: { icon: 'storage', picture: 'storageFull' },
};

export interface PackageDownload {
  state: DownloadState;
  isActive: boolean;
  /** From 0 to 1. */
  progress: number;
  label: string;
  sizeLabel: string;
  icon: IconName;
  picture: PictureName;
  requestPackage(): void;
  deletePackage(): void;
}

/** Describes the download of a package that is missing or outdated. */
export function usePackageDownload({ id, files }: ContentPackage): PackageDownload {
  const { t } = useTranslation();
  const { showSaveError } = useNotice();
  const { isOnline } = useSyncStatus();
  const downloader = useContentDownloader();
  const status = useStore(downloader.store, ({ downloads }) => downloads[id]);

  const needsNetwork = !isOnline && status?.state !== 'storageFull';
  const state = needsNetwork ? 'offline' : (status?.state ?? 'available');
  const percentage = status?.state === 'downloading' ? status.percentage : 0;
  return {
    state,
    isActive: state === 'queued' || state === 'downloading',
    progress: percentage / 100,
    label: t(`downloads.state.${state}`, { percentage }),
    sizeLabel: t('downloads.size', { megabytes: (sumByteCounts(files) / 1e6).toFixed(1) }),
    ...SYMBOLS[state],
    requestPackage: () => void downloader.requestPackage(id).catch(showSaveError),
    deletePackage: () => void downloader.deletePackage(id).catch(showSaveError),
  };
}
