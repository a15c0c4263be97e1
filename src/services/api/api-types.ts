import type { Certification } from '@domain/certification';
import type { LearningContent } from '@domain/learning-content';
import type { PushResult, SyncEntity, SyncRecord } from '@domain/sync-protocol';
import type { HealthCentre, Team, Village, Worker } from '@domain/team';

export interface SignInRequest {
  code: string;
  installationId: string;
}

export interface SignInResponse {
  token: string;
  worker: Worker;
  serverTime: string;
}

export interface PushResponse {
  results: PushResult[];
  serverTime: string;
}

export interface PullResponse {
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  contentVersion: string;
  reset?: boolean;
  changes?: { [Entity in SyncEntity]?: SyncRecord<Entity>[] };
  removedChildIds?: string[];
  certification?: Certification;
}

export interface ProgrammeContent extends LearningContent {
  contentVersion: string;
  growthStandardsVersion: string | null;
  team: Team;
  villages: Village[];
  centres: HealthCentre[];
}
