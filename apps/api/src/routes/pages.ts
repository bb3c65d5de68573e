import { Router } from 'express';
import type { AppContext } from '../context';

export function createPageRouter(_context: AppContext): Router {
  return Router();
}
