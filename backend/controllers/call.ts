import type { Request, Response } from 'express';
import type { CampRole } from '@/types/camps';
import type { Backend } from '../context';
import type { ActiveSession } from '../services/accounts/sessions';

export interface Call {
  backend: Backend;
  request: Request<Record<string, string>>;
  response: Response;
  /** The route's `:id`, or empty. */
  id: string;
}

export interface UserCall extends Call, ActiveSession {}

export interface CampCall extends UserCall {
  campId: string;
  role: CampRole;
}
