import type { AxiosRequestConfig } from 'axios';

import type { Child } from '@domain/records';
import type { Worker } from '@domain/team';
import type { NewWorker, TeamDashboard } from '@domain/team-dashboard';

import type { ChildMoveRequest, SignInCodeResponse } from './api-types';

/** The routes that only a supervisor may call. */
export interface TeamApi {
  getTeam(): Promise<TeamDashboard>;
  addWorker(worker: NewWorker): Promise<Worker>;
  issueSignInCode(workerId: string): Promise<SignInCodeResponse>;
  revokeSessions(workerId: string): Promise<unknown>;
  setWorkerActive(workerId: string, isActive: boolean): Promise<void>;
  listWorkerChildren(workerId: string): Promise<{ children: Child[] }>;
  moveChildren(workerId: string, request: ChildMoveRequest): Promise<unknown>;
}

export function createTeamApi(
  sendRequest: <Body>(config: AxiosRequestConfig) => Promise<Body>,
): TeamApi {
  const postToWorker = <Body>(workerId: string, path: string, data?: object): Promise<Body> =>
    sendRequest({ method: 'POST', url: `/team/workers/${workerId}/${path}`, data });

  return {
    getTeam: () => sendRequest({ url: '/team' }),
    addWorker: (worker) => sendRequest({ method: 'POST', url: '/team/workers', data: worker }),
    issueSignInCode: (workerId) => postToWorker(workerId, 'sign-in-codes'),
    revokeSessions: (workerId) =>
      sendRequest({ method: 'DELETE', url: `/team/workers/${workerId}/sessions` }),
    setWorkerActive: (workerId, isActive) =>
      postToWorker(workerId, isActive ? 'reactivate' : 'deactivate'),
    listWorkerChildren: (workerId) => sendRequest({ url: `/team/workers/${workerId}/children` }),
    moveChildren: (workerId, request) => postToWorker(workerId, 'move-children', request),
  };
}
