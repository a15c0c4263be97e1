import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useWorkerSession } from '@/providers/worker-session-provider';
import type { ProgrammeContent } from '@/services/api/api-types';
import type { ContentDownloader } from '@/services/content/content-downloader';
import { type ContentPackage, splitIntoPackages } from '@/services/content/content-package';

import { useContent } from '../records/use-content';

export interface PackageVersions {
  /** What the server last offered. */
  latest: ContentPackage;
  /** What is complete on the phone. It may be older, or in another language. */
  installed: ContentPackage | undefined;
}

export interface ContentPackages {
  /** Null until the first sync. */
  content: ProgrammeContent | null;
  findPackage(packageId: string): PackageVersions | undefined;
}

interface ContentPackagesQuery {
  data: ContentPackages | undefined;
  isError: boolean;
  refetch(): unknown;
}

export function useContentDownloader(): ContentDownloader {
  return useWorkerSession().syncEngine.contentDownloader;
}

export function useContentPackages(): ContentPackagesQuery {
  const downloader = useContentDownloader();
  const isLoaded = useStore(downloader.store, (state) => state.isLoaded);
  const installed = useStore(downloader.store, (state) => state.installed);
  const contentQuery = useContent();
  const loadQuery = useQuery({
    queryKey: ['contentDownloader'],
    queryFn: () => downloader.load().then(() => null),
    enabled: !isLoaded,
    staleTime: 0,
  });

  const content = contentQuery.data;
  const data = useMemo((): ContentPackages | undefined => {
    if (content === undefined || !isLoaded) return undefined;
    const latestPackages = content ? splitIntoPackages(content) : [];
    return {
      content,
      findPackage(packageId) {
        const latest = latestPackages.find(({ id }) => id === packageId);
        return latest && { latest, installed: installed[packageId] };
      },
    };
  }, [content, installed, isLoaded]);

  return {
    data,
    isError: contentQuery.isError || loadQuery.isError,
    refetch: () => Promise.all([contentQuery.refetch(), loadQuery.refetch()]),
  };
}
