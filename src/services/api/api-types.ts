import type { components } from './api-types.generated';

type Schemas = components['schemas'];

export type SignInRequest = Schemas['SignInRequest'];
export type SignInResponse = Schemas['SignInReply'];
export type PushResponse = Schemas['PushReply'];
export type PullResponse = Schemas['PullReply'];
export type ProgrammeContent = Schemas['Content'];
export type SignInCodeResponse = Schemas['SignInCode'];
export type ChildMoveRequest = Schemas['ChildMove'];
